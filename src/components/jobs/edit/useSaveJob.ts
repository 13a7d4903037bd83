import type { JobSummary } from '../../../../domain/jobs/job';
import { useToast } from '../../../context/ToastProvider';
import { useEditor } from '../../../hooks/useEditor';
import type { ChangeKind, EditInput } from '../../../sync/edits/define';

/** Queues a sheet's write, then closes the sheet. It rejects, and the sheet stays, if that fails. */
export function useSaveJob(opened: JobSummary, onClose: () => void) {
  const editor = useEditor();
  const toast = useToast();
  return async <Input extends EditInput, Typed>(
    kind: ChangeKind<'job', Input, Typed>,
    typed: NoInfer<Typed>,
    message?: string,
  ) => {
    await editor.change(kind, opened, typed);
    onClose();
    if (message) toast.show({ message });
  };
}
