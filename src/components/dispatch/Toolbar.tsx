import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { shiftDate } from '../../../domain/calendar';
import { dateSchema } from '../../../domain/values';
import { useTranslation } from '../../context/TranslationProvider';
import { useLayout } from '../../hooks/useLayout';
import { Row } from '../primitives/Flex';
import { Button } from '../ui/Button';
import { DateField } from '../ui/fields/DateTimeField';
import { FilterPills } from '../ui/FilterPills';
import { ScreenHeader } from '../ui/ScreenHeader';

const DAYS_IN = { day: 1, week: 7 };
export type BoardView = keyof typeof DAYS_IN;
const VIEWS: BoardView[] = ['day', 'week'];
const ONE_ROW_FROM = 1120;

interface ToolbarProps extends PropsWithChildren {
  date: string;
  view: BoardView;
  /** With no date, the board follows today. */
  onDate: (date?: string) => void;
  onView: (view: BoardView) => void;
}

/** Children are the board's actions. */
export function Toolbar({ date, view, onDate, onView, children }: ToolbarProps) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const oneRow = width >= ONE_ROW_FROM * fontScale;
  const step = (direction: number) => () => onDate(shiftDate(date, direction * DAYS_IN[view]));

  const dates = (
    <Row gap="sm">
      <Button
        iconOnly
        variant="quiet"
        icon="chevron-back"
        label={t(`dispatch.toolbar.previous.${view}`)}
        onPress={step(-1)}
      />
      <DateField
        inWords
        hideLabel
        label={t('dispatch.toolbar.date')}
        value={date}
        onChange={(picked) => dateSchema.safeParse(picked).success && onDate(picked)}
        style={isPhone ? styles.fill : styles.date}
      />
      <Button
        iconOnly
        variant="quiet"
        icon="chevron-forward"
        label={t(`dispatch.toolbar.next.${view}`)}
        onPress={step(1)}
      />
    </Row>
  );
  const views = (
    <Row gap="lg" justify="between" style={!oneRow && styles.grow}>
      <Button variant="quiet" label={t('common.calendar.today')} onPress={() => onDate()} />
      <FilterPills
        label={t('dispatch.toolbar.view')}
        options={VIEWS.map((value) => ({ value, label: t(`dispatch.toolbar.${value}`) }))}
        value={view}
        onChange={onView}
      />
    </Row>
  );
  const controls = (
    <Row gap="sm" style={isPhone && styles.stacked}>
      {dates}
      {views}
    </Row>
  );

  return (
    <>
      <ScreenHeader icon="calendar-outline" title={t('navigation.routes.Dispatch')}>
        {oneRow && controls}
        <Row gap="sm">{children}</Row>
      </ScreenHeader>
      {!oneRow && controls}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Wide enough for any date, so that the arrows stay under the finger.
  date: { minWidth: 204 },
  grow: { flexGrow: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
});
