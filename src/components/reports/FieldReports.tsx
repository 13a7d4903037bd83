import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Caption } from '../primitives/Text';
import { Figure } from '../ui/Figure';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { RowGroup } from '../ui/RowGroup';
import { ReportCard, type ReportProps } from './ReportCard';
import { ShareRow } from './ShareRow';
import { WeekChart } from './WeekChart';

export function HoursCard({ report: { rows, jobs, overPct }, period }: ReportProps<'hours'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const over = overPct ?? 0;
  return (
    <ReportCard name="hours" icon="timer-outline" period={period} isEmpty={jobs === 0}>
      <Figure
        value={format.percent(Math.abs(over))}
        unit={t(over < 0 ? 'reports.hours.under' : 'reports.hours.over')}
      />
      <WeekChart
        label={t('reports.hours.title')}
        weeks={rows}
        formatValue={format.hours}
        series={[
          {
            label: t('reports.hours.estimated'),
            color: 'outline',
            values: rows.map((week) => week.estimated),
          },
          {
            label: t('reports.hours.actual'),
            color: 'brand',
            values: rows.map((week) => week.actual),
          },
        ]}
      />
    </ReportCard>
  );
}

export function TrucksCard({ report: { rows, days }, period }: ReportProps<'trucks'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ReportCard name="trucks" icon="truck-outline" period={period} isEmpty={rows.length === 0}>
      <RowGroup>
        {rows.map(({ id, name, daysOut, trips, usePct, loadPct }) => (
          <ShareRow
            key={id}
            name={name}
            percent={usePct ?? 0}
            facts={[
              t('reports.trucks.daysOut', { daysOut, count: days }),
              t('reports.trucks.trips', { count: trips, number: format.number(trips) }),
              ...(loadPct === null
                ? []
                : [t('reports.trucks.load', { percent: format.percent(Math.round(loadPct)) })]),
            ]}
          />
        ))}
      </RowGroup>
    </ReportCard>
  );
}

export function DamageCard({
  report: { rows, delivered, damaged, damagedPct },
  period,
}: ReportProps<'damage'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { openTab } = useAppNavigation();
  return (
    <ReportCard name="damage" icon="bandage-outline" period={period} isEmpty={delivered === 0}>
      <Figure
        value={format.number(damaged)}
        unit={t('reports.damage.of', {
          count: delivered,
          number: format.number(delivered),
          percent: format.percent(damagedPct ?? 0),
        })}
      />
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((job) => (
            <ListRow
              key={job.id}
              title={job.customerName}
              caption={`#${job.number} · ${format.date(job.date)}`}
              trailing={
                <Pill
                  tone="danger"
                  label={t('reports.damage.items', { count: job.newDamageCount })}
                />
              }
              onPress={() => openTab('Jobs', { jobId: job.id })}
            />
          ))}
        </RowGroup>
      )}
      {damaged > rows.length && <Caption>{t('reports.damage.more')}</Caption>}
    </ReportCard>
  );
}
