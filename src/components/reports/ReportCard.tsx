import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Period, ReportName, Reports } from '../../../domain/reports/report';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { ExportButton } from '../exports/ExportButton';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { SectionCard } from '../ui/SectionCard';

export interface ReportProps<Name extends ReportName> {
  report: Reports[Name];
  period: Period;
}

interface ReportCardProps extends PropsWithChildren {
  name: ReportName;
  icon: IconName;
  period: Period;
  isEmpty: boolean;
}

export function ReportCard({ name, icon, period, isEmpty, children }: ReportCardProps) {
  const { t } = useTranslation();
  const title = t(`reports.${name}.title`);
  return (
    <SectionCard
      icon={icon}
      title={title}
      trailing={
        !isEmpty && (
          <ExportButton
            variant="link"
            source={`reports/${name}`}
            filter={period}
            name={title}
            style={styles.export}
          />
        )
      }
    >
      {isEmpty ? <Text color="supporting">{t(`reports.${name}.empty`)}</Text> : children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  export: { marginVertical: -space.sm, marginRight: -space.sm },
});
