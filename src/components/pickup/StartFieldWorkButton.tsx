import type { Phase } from '../../../domain/field/entry';
import { canRunNow, currentPhase, stageOf } from '../../../domain/field/stage';
import { storageShortfall } from '../../../domain/field/storage';
import type { JobSummary } from '../../../domain/jobs/job';
import { useDevice } from '../../context/DeviceProvider';
import { useConfirm } from '../../context/DialogProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useUser } from '../../hooks/useSession';
import { WIZARD_ROUTES } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../ui/Button';

interface StartFieldWorkButtonProps {
  job: JobSummary;
  /** By default, the one that the job has come to. */
  phase?: Phase;
  fill?: boolean;
  /** In place of opening the wizard over this screen. */
  onStart?: () => void;
}

/** Starts or continues a pickup or a delivery. Draws nothing if this user has none to run. */
export function StartFieldWorkButton({
  job,
  phase = currentPhase(job),
  fill,
  onStart,
}: StartFieldWorkButtonProps) {
  const { t } = useTranslation();
  const user = useUser();
  const confirm = useConfirm();
  const { files } = useDevice();
  const { open } = useAppNavigation();
  const stage = stageOf(job, phase);
  if (!canRunNow(user, job, phase)) return null;

  async function hasRoom(): Promise<boolean> {
    const shortfall = storageShortfall(job, await files.freeBytes());
    return (
      shortfall === null ||
      confirm({
        title: t('pickup.lowStorage.title'),
        message: t('pickup.lowStorage.message', shortfall),
        confirmLabel: t('pickup.lowStorage.confirm'),
      })
    );
  }

  async function start() {
    if (stage === 'ready' && !(await hasRoom())) return;
    if (onStart) onStart();
    else open(WIZARD_ROUTES[phase], { jobId: job.id });
  }

  return (
    <Button
      size="glove"
      icon="play-outline"
      fill={fill}
      label={t(`pickup.${phase}.${stage === 'ready' ? 'start' : 'continue'}`)}
      onPress={start}
    />
  );
}
