import { useIsFocused } from '@react-navigation/native';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useCustomer } from '../../hooks/useCustomers';
import { useUnsavedEstimate, useUnsavedEstimateIds } from '../../hooks/useEstimateDrafts';
import { NEW_ESTIMATE } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Column } from '../primitives/Flex';
import { GroupLabel } from '../ui/GroupLabel';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** What was left half typed on this device. */
export function UnsavedEstimates() {
  const { t } = useTranslation();
  const ids = useUnsavedEstimateIds();
  // Out of view, its rows would otherwise re-render at each keystroke in the editor.
  if (!useIsFocused() || ids.length === 0) return null;
  return (
    <Column gap="sm">
      <GroupLabel title={t('estimates.unsaved.title')} caption={t('estimates.unsaved.where')} />
      <RowGroup>
        {ids.map((id) => (
          <UnsavedRow key={id} id={id} />
        ))}
      </RowGroup>
    </Column>
  );
}

function UnsavedRow({ id }: { id: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { openTab } = useAppNavigation();
  const unsaved = useUnsavedEstimate(id);
  const customer = useCustomer(unsaved?.values.customerId).data;
  if (!unsaved) return null;

  const { opened, changedAt } = unsaved;
  return (
    <ListRow
      leading={<IconTile icon="create-outline" tone="warning" />}
      title={customer?.name ?? opened?.customerName ?? t('estimates.newEstimate')}
      caption={t(opened ? 'estimates.unsaved.changed' : 'estimates.unsaved.begun', {
        when: format.timestamp(changedAt),
      })}
      onPress={() =>
        openTab(
          'EstimateEditor',
          opened ? { estimateId: id } : { estimateId: NEW_ESTIMATE, draft: id },
        )
      }
    />
  );
}
