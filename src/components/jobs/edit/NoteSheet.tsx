import { newNoteSchema } from '../../../../domain/jobs/notes';
import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useServerForm } from '../../../hooks/useServerForm';
import { jobEdits } from '../../../sync/edits/jobEdits';
import { FormTextField } from '../../ui/fields/FormFields';
import { FormSheet } from '../../ui/overlays/FormSheet';
import type { JobSheetProps } from './JobSheetProps';
import { useSaveJob } from './useSaveJob';

export function NoteSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const save = useSaveJob(job, onClose);
  const form = useServerForm(newNoteSchema, { text: '' }, ({ text }) =>
    save(jobEdits.note, { id: newId(), text }),
  );

  return (
    <FormSheet
      icon="chatbox-ellipses-outline"
      title={t('jobs.notes.add')}
      caption={`#${job.number} · ${job.customerName}`}
      form={form}
      submitLabel={t('jobs.notes.save')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('jobs.notes.text')}
        hint={t('jobs.notes.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
