import type { Fact, Phase } from '../../domain/field/entry';
import type { Job } from '../../domain/jobs/job';
import { useDevice } from '../context/DeviceProvider';
import type { Picture } from '../device/Device';
import { useAttempt } from './useAttempt';
import { useFieldWork } from './useFieldWork';
import { useRecordFacts } from './useRecordFacts';

/** Stores field work. Each call resolves to whether it is on the disk, and says so if it is not. */
export function useEvidence(jobId: string, phase: Phase) {
  const work = useFieldWork(jobId, phase);
  const { newId } = useDevice();
  const { attempt } = useAttempt();
  return {
    record: useRecordFacts(jobId, phase),
    /** `fact` names the picture by its new id. The temporary picture is released either way. */
    keep: (picture: Picture, fact: (mediaId: string) => Fact, shown?: Job) =>
      attempt(() =>
        work.recordWithPicture(fact(newId()), picture.uri, shown).finally(picture.release),
      ),
  };
}
