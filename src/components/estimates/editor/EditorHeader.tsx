import type { Estimate } from '../../../../domain/estimates/estimate';
import { useTranslation } from '../../../context/TranslationProvider';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Unsaved } from '../../../hooks/useEstimateForm';
import { useLayout } from '../../../hooks/useLayout';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { MenuSheet } from '../../ui/overlays/MenuSheet';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StatusPill } from '../../ui/StatusPill';
import { useIsCramped } from '../EstimateFrame';
import { EstimateStatusPill } from '../EstimateStatusPill';

interface EditorHeaderProps {
  estimate: Estimate | undefined;
  unsaved: Unsaved;
  onPreview: () => void;
  onSendAgain: () => void;
  onDuplicate: () => void;
  onDiscard: () => void;
}

export function EditorHeader({ estimate, unsaved, ...on }: EditorHeaderProps) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isCramped = useIsCramped();
  const { isPhone, isNarrow } = useLayout();
  const menu = useDisclosure();
  const kept = unsaved === 'kept' ? t('estimates.unsaved.kept') : undefined;

  const items = [
    {
      icon: 'document-text-outline',
      title: t('estimates.actions.preview'),
      caption: t('estimates.preview.hint'),
      onPress: on.onPreview,
    } as const,
    estimate?.status === 'sent' &&
      ({
        icon: 'paper-plane-outline',
        title: t('estimates.actions.sendAgain'),
        onPress: on.onSendAgain,
      } as const),
    estimate !== undefined &&
      ({
        icon: 'copy-outline',
        title: t('estimates.actions.duplicate'),
        onPress: on.onDuplicate,
      } as const),
    unsaved !== 'none' &&
      ({
        icon: 'trash-outline',
        title: t('estimates.actions.discard'),
        onPress: async () => (await confirmDiscard()) && on.onDiscard(),
      } as const),
  ].filter((item) => item !== false);

  return (
    <>
      <ScreenHeader
        title={estimate?.customerName ?? t('estimates.newEstimate')}
        caption={isCramped ? kept : undefined}
        badges={
          estimate ? (
            <EstimateStatusPill estimate={estimate} />
          ) : (
            !isPhone && <StatusPill status="draft" />
          )
        }
        // A header that grew at the first change would move the item tiles between two taps.
        singleLine={!isNarrow}
        onBack={() => goBack('Estimates')}
      >
        {kept && !isCramped ? (
          <Row gap="xs">
            <Icon name="checkmark-circle-outline" size={16} color="success" />
            <Caption>{kept}</Caption>
          </Row>
        ) : null}
        <Button
          variant="quiet"
          iconOnly
          icon="ellipsis-horizontal"
          label={t('estimates.actions.more')}
          onPress={menu.open}
        />
      </ScreenHeader>
      {unsaved === 'notKept' && <Notice tone="danger" message={t('estimates.unsaved.notKept')} />}
      {menu.isOpen && (
        <MenuSheet title={t('estimates.actions.more')} items={items} onClose={menu.close} />
      )}
    </>
  );
}
