import { Columns } from '../../components/primitives/Columns';
import { Deferred } from '../../components/primitives/Deferred';
import { Screen } from '../../components/primitives/Screen';
import { Caption } from '../../components/primitives/Text';
import { FirstRunChecklist } from '../../components/settings/FirstRunChecklist';
import { DayByState } from '../../components/today/DayByState';
import { DayFigures } from '../../components/today/DayFigures';
import { NeedsYou } from '../../components/today/NeedsYou';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { RecordView } from '../../components/ui/states/RecordView';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useOfficeDay } from '../../hooks/useOfficeDay';

export function TodayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useOfficeDay();
  const { schedule } = day;
  const header = (
    <ScreenHeader icon="today-outline" title={t('navigation.routes.Today')}>
      <Caption>{format.date(day.now.date)}</Caption>
    </ScreenHeader>
  );
  const data = schedule.loading || schedule.failure ? undefined : day;

  return (
    <RecordView record={{ ...schedule, data }} waitingHeader={header}>
      {({ trips, now }) => (
        <Screen header={header}>
          <FirstRunChecklist />
          {trips.length > 0 && <DayFigures trips={trips} />}
          <Deferred>
            <Columns gap="lg">
              <NeedsYou day={day} />
              <DayByState trips={trips} now={now} />
            </Columns>
          </Deferred>
        </Screen>
      )}
    </RecordView>
  );
}
