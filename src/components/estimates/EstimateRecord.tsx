import type { Company } from '../../../domain/accounts/company';
import type { Estimate } from '../../../domain/estimates/estimate';
import { formOf } from '../../../domain/estimates/form';
import { linesByRoom } from '../../../domain/estimates/inventory';
import { countItems, volumeOf } from '../../../domain/estimates/price';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useEstimateDraft,
  useNewEstimate,
  useUnsavedEstimate,
} from '../../hooks/useEstimateDrafts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import type { ButtonProps } from '../ui/Button';
import { FactStrip } from '../ui/FactStrip';
import { GroupLabel } from '../ui/GroupLabel';
import { Notice } from '../ui/Notice';
import { RouteStops } from '../ui/RouteStops';
import { RowGroup } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionCard } from '../ui/SectionCard';
import { EstimateFrame } from './EstimateFrame';
import { EstimateStanding } from './EstimateStanding';
import { EstimateStatusPill } from './EstimateStatusPill';
import { LineVolume } from './LineVolume';
import { PreviewSheet } from './PreviewSheet';
import { PriceSummary, PriceTotal } from './PriceSummary';

interface EstimateRecordProps {
  estimate: Estimate;
  company: Company;
  mayDuplicate: boolean;
}

/** An estimate that has been answered, or any estimate for a role that only reads them. */
export function EstimateRecord({ estimate, company, mayDuplicate }: EstimateRecordProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { goBack, openTab } = useAppNavigation();
  const preview = useDisclosure();
  const newEstimate = useNewEstimate();
  const { customerId, totalCuFt, lines } = estimate;

  const actions: ButtonProps[] = [
    {
      variant: 'outline',
      icon: 'document-text-outline',
      label: t('estimates.actions.preview'),
      onPress: preview.open,
    },
  ];
  if (mayDuplicate) {
    actions.push({
      variant: 'outline',
      icon: 'copy-outline',
      label: t('estimates.actions.duplicate'),
      onPress: () => newEstimate.open(formOf(estimate)),
    });
  }

  return (
    <EstimateFrame
      header={
        <ScreenHeader
          title={estimate.customerName}
          badges={<EstimateStatusPill estimate={estimate} />}
          onBack={() => goBack('Estimates')}
        />
      }
      price={
        <PriceSummary
          cuFt={totalCuFt}
          lbs={estimate.weightLbs}
          terms={estimate}
          fees={estimate.fees}
        >
          <Caption>
            {t('estimates.price.atFactor', { lbs: format.lbs(estimate.lbsPerCuFt) })}
          </Caption>
        </PriceSummary>
      }
      total={<PriceTotal total={estimate.total} cuFt={totalCuFt} />}
      actions={actions}
    >
      <EstimateStanding estimate={estimate} />
      {mayDuplicate && <OvertakenChanges estimateId={estimate.id} />}
      <SectionCard
        icon="navigate-outline"
        title={t('estimates.move.title')}
        action={{
          label: t('estimates.actions.openCustomer'),
          onPress: () => openTab('Customers', { customerId }),
        }}
      >
        <FactStrip
          facts={[
            { label: t('estimates.move.date'), value: format.fullDate(estimate.moveDate) },
            {
              label: t('estimates.move.type'),
              value: t(`common.moveTypes.${estimate.moveType}`),
            },
            {
              label: t('estimates.price.crewSize'),
              value: t('estimates.price.crewOf', { count: estimate.crewSize }),
            },
            {
              label: t('estimates.price.kind'),
              value: t(`estimates.price.${estimate.binding ? 'binding' : 'nonBinding'}`),
            },
          ]}
        />
        <RouteStops
          origin={estimate.originAddress}
          destination={estimate.destAddress}
          notes={{ origin: estimate.originAccess, destination: estimate.destAccess }}
        />
      </SectionCard>
      <SectionCard
        icon="cube-outline"
        title={t('estimates.inventory.title')}
        caption={t('estimates.inventory.items', { count: countItems(lines) })}
      >
        {[...linesByRoom(lines)].map(([room, inRoom]) => (
          <Column key={room} gap="sm">
            <GroupLabel
              title={room || t('estimates.inventory.noRoom')}
              caption={format.cuFt(volumeOf(inRoom))}
            />
            <RowGroup>
              {inRoom.map((line) => (
                <Row key={line.id} gap="md" padding="md">
                  <Text fill>{line.name}</Text>
                  <LineVolume {...line} />
                </Row>
              ))}
            </RowGroup>
          </Column>
        ))}
      </SectionCard>
      {preview.isOpen && (
        <PreviewSheet estimate={estimate} company={company} onClose={preview.close} />
      )}
    </EstimateFrame>
  );
}

/** Changes that were half typed here when someone else answered the estimate. */
function OvertakenChanges({ estimateId }: { estimateId: string }) {
  const { t } = useTranslation();
  const unsaved = useUnsavedEstimate(estimateId);
  const draft = useEstimateDraft(estimateId);
  const newEstimate = useNewEstimate();
  if (!unsaved) return null;
  return (
    <Notice
      tone="warning"
      message={t('estimates.unsaved.overtaken')}
      action={{
        label: t('estimates.unsaved.moveToNew'),
        onPress() {
          newEstimate.open(unsaved.values);
          void draft.clear();
        },
      }}
    />
  );
}
