import { truckDays, type TruckDay } from '../../../domain/schedule/truckDays';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { usePrintDaySheets } from '../../hooks/useDispatchCalls';
import { Icon } from '../primitives/Icon';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { RowGroup } from '../ui/RowGroup';
import type { BoardProps } from './cards/cardProps';

export function DaySheetsSheet({ schedule, date, onClose }: BoardProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const printSheets = usePrintDaySheets();
  const { busy, attempt } = useAttempt();
  const working = truckDays(schedule, date).filter(({ trips }) => trips.length > 0);
  const print = (days: TruckDay[]) => () => attempt(() => printSheets(date, days));

  return (
    <Sheet
      icon="print-outline"
      title={t('dispatch.daySheets.title')}
      caption={format.fullDate(date)}
      onClose={onClose}
      footer={
        working.length > 0 && (
          <Button
            fill
            icon="print-outline"
            label={t('dispatch.daySheets.all')}
            busy={busy}
            onPress={print(working)}
          />
        )
      }
    >
      {working.length === 0 ? (
        <Notice tone="neutral" message={t('dispatch.daySheets.none')} />
      ) : (
        <RowGroup>
          {working.map((day) => (
            <ListRow
              key={day.truck.id}
              icon="truck-outline"
              title={day.truck.name}
              caption={t('dispatch.week.jobs', { count: day.trips.length })}
              trailing={<Icon name="print-outline" color="accent" />}
              chevron={false}
              disabled={busy}
              onPress={print([day])}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
