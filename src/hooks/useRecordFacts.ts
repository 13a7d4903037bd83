import { useCallback } from 'react';
import type { Fact, Phase } from '../../domain/field/entry';
import type { Job } from '../../domain/jobs/job';
import { useDevice } from '../context/DeviceProvider';
import { useFormat } from '../context/FormatProvider';
import { useToast } from '../context/ToastProvider';
import { useTranslation } from '../context/TranslationProvider';
import type { Picture } from '../device/Device';
import { useFieldWork } from './useFieldWork';

/** Resolves to whether the work is on the disk, and says so if it is not. */
function useOutcome(): (storing: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  return useCallback(
    (storing) =>
      storing.then(
        () => true,
        (error: unknown) => {
          toast.show({
            tone: 'danger',
            message: t('pickup.notSaved'),
            detail: format.failure(error),
          });
          return false;
        },
      ),
    [t, format, toast],
  );
}

export function useRecordFacts(jobId: string, phase: Phase) {
  const outcomeOf = useOutcome();
  const { record } = useFieldWork(jobId, phase);
  return useCallback(
    (facts: Fact | readonly Fact[]) => outcomeOf(record(facts)),
    [outcomeOf, record],
  );
}

/** `fact` names the picture by its new id. The temporary picture is released either way. */
export function useRecordPicture(jobId: string, phase: Phase) {
  const outcomeOf = useOutcome();
  const { newId } = useDevice();
  const { recordWithPicture } = useFieldWork(jobId, phase);
  return (picture: Picture, fact: (mediaId: string) => Fact, shown?: Job) =>
    outcomeOf(recordWithPicture(fact(newId()), picture.uri, shown).finally(picture.release));
}
