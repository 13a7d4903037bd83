import { memo, useDeferredValue } from 'react';
import { isConflict } from '../../../../domain/schedule/Schedule';
import type { Trip } from '../../../../domain/schedule/trips';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Caption, Text } from '../../primitives/Text';
import { Card } from '../../ui/Card';
import { useDropOutcome } from '../useDropOutcome';
import type { BoardProps } from './cardProps';
import { WarningBox } from './WarningBox';
import { WindowInset } from './WindowInset';

type LiftedCardProps = Pick<BoardProps, 'schedule' | 'words'> & { trip: Trip };

/** The card in hand. It shows the trip as it would be if it were let go now. */
export function LiftedCard({ schedule, ...card }: LiftedCardProps) {
  // Rendered after the drop preview, so that no one frame does all the work.
  const outcome = useDeferredValue(useDropOutcome(schedule));
  return <LiftedCardContent {...card} outcome={outcome} />;
}

interface LiftedCardContentProps extends Omit<LiftedCardProps, 'schedule'> {
  outcome: ReturnType<typeof useDropOutcome>;
}

const LiftedCardContent = memo(function LiftedCardContent({
  trip: lifted,
  words,
  outcome,
}: LiftedCardContentProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { trip = lifted, warnings = [], problem, needsCrew } = outcome ?? {};
  const crew = needsCrew ? t('dispatch.board.crewNext') : words.crew(trip);

  return (
    <Card
      gap="xs"
      padding="md"
      style={[styles.card, (problem || warnings.some(isConflict)) && styles.clashing]}
    >
      <Text variant="subtitle" numberOfLines={1}>
        {words.name(trip)}
      </Text>
      <WindowInset trip={trip} words={words} />
      {lifted.windowStart !== null && lifted.windowStart !== trip.windowStart && (
        <Caption color="warning">
          {t('dispatch.board.promised', { window: words.window(lifted) })}
        </Caption>
      )}
      {crew ? <Caption numberOfLines={2}>{crew}</Caption> : null}
      {problem ? (
        <Caption color="danger">{format.problem(problem)}</Caption>
      ) : (
        <WarningBox warnings={warnings} words={words} />
      )}
    </Card>
  );
});

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: { borderColor: colors.brand, backgroundColor: colors.inset, boxShadow: shadows.floating },
  clashing: { borderColor: colors.danger },
}));
