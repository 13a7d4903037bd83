import { stageOf } from '../../../domain/field/stage';
import { STEPS_OF } from '../../../domain/field/steps';
import type { Job } from '../../../domain/jobs/job';
import { canWorkPhase } from '../../../domain/permissions';
import { FinishedState } from '../../components/pickup/FinishedState';
import { LockedState } from '../../components/pickup/LockedState';
import { NotOnCrewState } from '../../components/pickup/NotOnCrewState';
import { Wizard } from '../../components/pickup/Wizard';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { RecordView } from '../../components/ui/states/RecordView';
import { useTranslation } from '../../context/TranslationProvider';
import { useJob } from '../../hooks/useJobs';
import { useSession, useUser } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function WizardScreen({ route, navigation }: RootScreenProps<'Pickup' | 'Delivery'>) {
  const { t } = useTranslation();
  const { jobId, step } = route.params;
  const phase = route.name === 'Pickup' ? 'pickup' : 'delivery';
  const user = useUser();
  const { status, leaveFieldWork } = useSession();
  const { goBack } = useAppNavigation();
  const onClose = status === 'fieldOnly' ? leaveFieldWork : () => goBack('MyJobs');

  function draw(job: Job) {
    const frame = { job, phase, onClose } as const;
    const stage = canWorkPhase(user, job, phase) ? stageOf(job, phase) : 'notOnCrew';
    if (stage === 'finished') {
      return (
        <FinishedState {...frame} onDeliver={() => navigation.replace('Delivery', { jobId })} />
      );
    }
    if (stage !== 'ready' && stage !== 'underWay') return <LockedState {...frame} why={stage} />;
    return (
      <Wizard
        key={jobId}
        {...frame}
        step={STEPS_OF[phase].find((each) => each === step)}
        goTo={(next) => navigation.setParams({ step: next })}
      />
    );
  }

  return (
    <RecordView
      record={useJob(jobId)}
      forbiddenState={<NotOnCrewState onBack={onClose} />}
      waitingHeader={
        <ScreenHeader title={t(`navigation.routes.${route.name}`)} onClose={onClose} />
      }
    >
      {draw}
    </RecordView>
  );
}
