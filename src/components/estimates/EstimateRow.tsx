import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Estimate } from '../../../domain/estimates/estimate';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Card } from '../ui/Card';
import { RouteStops } from '../ui/RouteStops';
import { EstimateStatusPill } from './EstimateStatusPill';

interface EstimateRowProps {
  estimate: Estimate;
  /** Leads with the move date, for a list that is all one customer's. */
  hideCustomer?: boolean;
  /** Adds the addresses, where there is room for them. */
  showRoute?: boolean;
}

/** Opens the estimate when pressed. */
export const EstimateRow = memo(function EstimateRow({
  estimate,
  hideCustomer,
  showRoute,
}: EstimateRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { openTab } = useAppNavigation();
  const { id, customerName, jobNumber } = estimate;
  const date = format.date(estimate.moveDate);
  const facts = [
    !hideCustomer && date,
    format.cuFt(estimate.totalCuFt),
    jobNumber !== null && t('estimates.jobNumber', { number: jobNumber }),
  ];

  return (
    <Card onPress={() => openTab('EstimateEditor', { estimateId: id })}>
      <Row gap="lg">
        <Column fill gap="xs">
          <Text variant="subtitle" numberOfLines={2}>
            {hideCustomer ? date : customerName}
          </Text>
          <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
        </Column>
        {showRoute && (
          <Column style={styles.route}>
            <RouteStops
              compact
              origin={estimate.originAddress}
              destination={estimate.destAddress}
            />
          </Column>
        )}
        <Column gap="xs" align="end" style={showRoute && styles.alignedTotal}>
          <Text variant="subtitle" tabular>
            {format.money(estimate.total)}
          </Text>
          <EstimateStatusPill estimate={estimate} />
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ route: { flex: 1.7 }, alignedTotal: { minWidth: 120 } });
