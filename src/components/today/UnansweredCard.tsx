import type { Unanswered } from '../../../domain/today/looseEnds';
import { wallClock } from '../../../domain/zones';
import { statusLooks } from '../../constants/statusLooks';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Text } from '../primitives/Text';
import { ListRow } from '../ui/ListRow';
import { TaskCard } from './TaskCard';

export function UnansweredCard({ estimates }: { estimates: readonly Unanswered[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useTimeZone();
  const { openTab } = useAppNavigation();
  return (
    <TaskCard
      {...statusLooks.sent}
      title={t('today.concerns.unanswered')}
      rows={estimates.map(({ id, customerName, sentAt, moveDate, total }) => (
        <ListRow
          key={id}
          title={customerName}
          caption={t('today.sentAndMoving', {
            sent: sentAt ? format.shortDate(wallClock(sentAt, timeZone).date) : '',
            moving: format.shortDate(moveDate),
          })}
          trailing={
            <Text weight="bold" tabular>
              {format.roundMoney(total)}
            </Text>
          }
          onPress={() => openTab('EstimateEditor', { estimateId: id })}
        />
      ))}
    />
  );
}
