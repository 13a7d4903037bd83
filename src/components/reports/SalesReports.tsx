import type { Answers } from '../../../domain/reports/report';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { Figure } from '../ui/Figure';
import { RowGroup } from '../ui/RowGroup';
import { ReportCard, type ReportProps } from './ReportCard';
import { ShareRow } from './ShareRow';
import { WeekChart } from './WeekChart';

export function BookedCard({ report: { rows, jobs, value }, period }: ReportProps<'booked'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ReportCard name="booked" icon="trending-up-outline" period={period} isEmpty={jobs === 0}>
      <Figure
        value={format.roundMoney(value)}
        unit={t('reports.booked.from', { count: jobs, number: format.number(jobs) })}
      />
      <WeekChart
        overlaid
        unit="$"
        label={t('reports.booked.title')}
        weeks={rows}
        formatValue={format.money}
        series={[
          {
            label: t('reports.booked.value'),
            color: 'brand',
            values: rows.map((week) => week.value),
          },
          {
            label: t('reports.booked.cancelled'),
            color: 'outline',
            values: rows.map((week) => week.cancelledValue),
          },
        ]}
      />
    </ReportCard>
  );
}

export function RepsCard({ report, period }: ReportProps<'reps'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const won = ({ accepted, declined }: Answers) =>
    t('reports.reps.won', {
      accepted: format.number(accepted),
      answered: format.number(accepted + declined),
    });
  return (
    <ReportCard
      name="reps"
      icon="trophy-outline"
      period={period}
      isEmpty={report.rows.length === 0}
    >
      <Figure value={format.percent(report.winRatePct ?? 0)} unit={`(${won(report)})`} />
      <RowGroup>
        {report.rows.map((rep) => (
          <ShareRow
            key={rep.id}
            name={rep.name}
            facts={[won(rep), format.roundMoney(rep.value)]}
            percent={rep.winRatePct ?? 0}
          />
        ))}
      </RowGroup>
    </ReportCard>
  );
}
