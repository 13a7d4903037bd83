import { createUniqueNameSchema } from '../../../../domain/accounts/uniqueName';
import { newHelperSchema } from '../../../../domain/accounts/user';
import { useToast } from '../../../context/ToastProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useTeam } from '../../../hooks/useCompany';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useAddHelper } from '../../../hooks/useDispatchCalls';
import { useServerForm } from '../../../hooks/useServerForm';
import { FormTextField } from '../../ui/fields/FormFields';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { RowGroup } from '../../ui/RowGroup';

export function AddHelper() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="add" />}
          title={t('dispatch.helpers.add')}
          caption={t('dispatch.helpers.caption')}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && <HelperSheet onClose={sheet.close} />}
    </>
  );
}

function HelperSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const add = useAddHelper();
  const takenNames = (useTeam().data ?? []).map(({ name }) => name);
  const schema = newHelperSchema.extend({ name: createUniqueNameSchema(takenNames) });
  const form = useServerForm(schema, { name: '' }, async ({ name }) => {
    await add({ name });
    toast.show({ message: t('dispatch.helpers.added', { name }) });
    onClose();
  });
  return (
    <FormSheet
      icon="person-add-outline"
      title={t('dispatch.helpers.add')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('dispatch.helpers.name')}
        hint={t('dispatch.helpers.caption')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
