import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { PERIODS, type PeriodName } from '../../../domain/reports/periods';
import { periodSchema, type Period } from '../../../domain/reports/report';
import { Columns } from '../../components/primitives/Columns';
import { Column } from '../../components/primitives/Flex';
import { Screen } from '../../components/primitives/Screen';
import { DamageCard, HoursCard, TrucksCard } from '../../components/reports/FieldReports';
import { BookedCard, RepsCard } from '../../components/reports/SalesReports';
import { Chip } from '../../components/ui/Chip';
import { DateRangeSheet } from '../../components/ui/overlays/DateRangeSheet';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ErrorState } from '../../components/ui/states/ErrorState';
import { DetailBones, Skeleton } from '../../components/ui/states/Skeleton';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import { useReports } from '../../hooks/useReports';
import { useToday } from '../../hooks/useToday';

export function ReportsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isInView = useIsFocused();
  const choosing = useDisclosure();
  const [chosen, choose] = useState<PeriodName | Period>('twelveWeeks');
  const period = typeof chosen === 'string' ? PERIODS[chosen](today) : chosen;

  return (
    <Screen
      header={
        <ScreenHeader
          icon="bar-chart-outline"
          title={t('navigation.routes.Reports')}
          caption={format.dateRange(period.from, period.to)}
        >
          <Chip
            menu
            label={t(`reports.periods.${typeof chosen === 'string' ? chosen : 'own'}`)}
            onPress={choosing.open}
          />
        </ScreenHeader>
      }
    >
      {isInView && <ReportCards key={period.from + period.to} {...period} />}
      {choosing.isOpen && (
        <DateRangeSheet
          title={t('reports.period')}
          presets={(Object.keys(PERIODS) as PeriodName[]).map((value) => ({
            value,
            label: t(`reports.periods.${value}`),
          }))}
          schema={periodSchema}
          value={chosen}
          range={period}
          onChange={choose}
          onClose={choosing.close}
        />
      )}
    </Screen>
  );
}

const ReportCards = memo(function ReportCards(period: Period) {
  const { isWide } = useLayout();
  const { data, failure, refresh } = useReports(period);
  if (failure) return <ErrorState failure={failure} onRetry={refresh} />;
  if (!data) {
    return (
      <Skeleton>
        <DetailBones />
      </Skeleton>
    );
  }
  return (
    <Columns shares={[3, 2]} stacked={!isWide}>
      <Column gap="md">
        <BookedCard report={data.booked} period={period} />
        <HoursCard report={data.hours} period={period} />
      </Column>
      <Column gap="md">
        <RepsCard report={data.reps} period={period} />
        <TrucksCard report={data.trucks} period={period} />
        <DamageCard report={data.damage} period={period} />
      </Column>
    </Columns>
  );
});
