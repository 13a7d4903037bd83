import { useTranslation } from 'react-i18next';
import type { Fact, Phase } from '../../domain/field/entry';
import { useFormat } from '../context/FormatProvider';
import { useToast } from '../context/ToastProvider';
import { useFieldWork } from './useFieldWork';

/** Records field work, and says so if it could not. Resolves to whether it is on the disk. */
export function useRecordFacts(jobId: string, phase: Phase) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { record } = useFieldWork(jobId, phase);

  return (facts: Fact | readonly Fact[]): Promise<boolean> =>
    record(facts).then(
      () => true,
      (error: unknown) => {
        toast.show({
          tone: 'danger',
          message: t('pickup.notSaved'),
          detail: format.failure(error),
        });
        return false;
      },
    );
}
