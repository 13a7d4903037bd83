import { copyAddress, copyRequestSchema } from '../../../../domain/paperwork/signedDocument';
import { useTranslation } from '../../../context/TranslationProvider';
import { useMailCopy } from '../../../hooks/useDocuments';
import { useServerForm } from '../../../hooks/useServerForm';
import { FormTextField } from '../../ui/fields/FormFields';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { EMAIL_INPUT } from '../paperwork/ladingSections';
import type { PhaseProps } from '../PhaseProps';

export function CopySheet({ job, phase, onClose }: PhaseProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const mailCopy = useMailCopy();
  const form = useServerForm(copyRequestSchema, { to: copyAddress(job, phase) ?? '' }, ({ to }) =>
    mailCopy(job.id, phase, to).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      icon="mail-outline"
      title={t('evidence.documents.mailCopy')}
      caption={t(`evidence.documents.${phase}`)}
      submitLabel={t('evidence.documents.send')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="to"
        label={t('evidence.documents.sendTo')}
        {...EMAIL_INPUT}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
