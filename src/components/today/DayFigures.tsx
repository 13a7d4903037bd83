import { isDone } from '../../../domain/jobs/agenda';
import { isToCome, type Trip } from '../../../domain/schedule/trips';
import { statusLooks } from '../../constants/statusLooks';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { Row } from '../primitives/Flex';
import { FigureTile } from '../ui/FigureTile';

export function DayFigures({ trips }: { trips: readonly Trip[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = trips.filter(({ status }) => status !== 'cancelled');
  const toCome = standing.filter(isToCome).length;
  const done = standing.filter(isDone).length;
  return (
    <Row wrap gap="md">
      <FigureTile
        icon="hourglass-outline"
        tone="info"
        label={t('today.toCome')}
        value={format.number(toCome)}
      />
      <FigureTile
        {...statusLooks.in_progress}
        label={t('today.underWay')}
        value={format.number(standing.length - toCome - done)}
      />
      <FigureTile
        {...statusLooks.delivered}
        label={t('today.done')}
        value={format.number(done)}
        unit={t('today.ofTotal', { total: standing.length })}
      />
    </Row>
  );
}
