import { useRef, useState } from 'react';
import type {
  ImportOptions,
  ImportPreview,
  ImportProgress,
  ImportReport,
} from '../../domain/customerImport/report';
import { LIMITS } from '../../domain/limits';
import { problem } from '../../domain/problems';
import { useDevice } from '../context/DeviceProvider';
import { useFormat } from '../context/FormatProvider';
import type { PickedFile } from '../device/Device';
import { getImportProgress, importCustomers, previewImport } from '../services/customerImport';
import { ifPossible } from '../sync/failure';
import { useOnlineCall } from './useOnlineCall';

// Windows and Android each have a name of their own for CSV.
const FILE_TYPES = [
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
const PROGRESS_EVERY_MS = 400;

interface ImportState {
  file?: PickedFile;
  options: ImportOptions;
  preview?: ImportPreview;
  /** The preview on show is out of date, and the next is on its way. */
  isReading?: boolean;
  /** Set for as long as the import runs. */
  progress?: ImportProgress;
  report?: ImportReport;
  failure: string | null;
}

const START: ImportState = { options: { encoding: 'utf-8' }, failure: null };

/** One import, from choosing its file to its report. */
export function useCustomerImport() {
  const device = useDevice();
  const format = useFormat();
  const askPreview = useOnlineCall(previewImport);
  const askProgress = useOnlineCall(getImportProgress);
  const send = useOnlineCall(importCustomers, 'customer');
  const [state, setState] = useState(START);
  const latestReading = useRef(0);
  const update = (changes: Partial<ImportState>) => setState((now) => ({ ...now, ...changes }));
  const failed = (error: unknown) => ({ failure: format.failure(error) });

  async function read(file: PickedFile, options: ImportOptions) {
    const reading = ++latestReading.current;
    if (file.size > LIMITS.importBytes) {
      const max = LIMITS.importBytes / 2 ** 20;
      return update({ failure: format.problem(problem('importTooLarge', { max })) });
    }
    update({ file, options, isReading: true, failure: null });
    const outcome = await askPreview(file.part, options).then((preview) => ({ preview }), failed);
    if (reading === latestReading.current) update({ ...outcome, isReading: false });
  }

  const { file, options, preview } = state;
  // The sheet on show counts as chosen, since the user can see the others.
  const sheet = preview?.sheet || undefined;

  return {
    ...state,
    async chooseFile() {
      const picked = await device.pickFile(FILE_TYPES);
      if (!picked) return;
      setState(START);
      await read(picked, START.options);
    },
    changeOptions: (changes: Partial<ImportOptions>) =>
      file && read(file, { ...options, ...changes }),
    async start() {
      if (!file) return;
      update({ progress: { saved: 0, total: preview?.customerCount ?? 0 }, failure: null });
      const show = (progress: ImportProgress) =>
        setState((now) =>
          now.progress && progress.saved > now.progress.saved ? { ...now, progress } : now,
        );
      const timer = setInterval(() => void ifPossible(askProgress().then(show)), PROGRESS_EVERY_MS);
      const outcome = await send(file.part, { ...options, sheet }).then(
        (report) => ({ report }),
        failed,
      );
      clearInterval(timer);
      update({ ...outcome, progress: undefined });
    },
  };
}
