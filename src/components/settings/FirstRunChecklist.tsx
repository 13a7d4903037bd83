import { FIRST_JOB_NUMBER, type Company } from '../../../domain/accounts/company';
import { SET_UP_STEPS, setUpProgress, type SetUpStep } from '../../../domain/accounts/setUp';
import { can } from '../../../domain/permissions';
import { useTranslation } from '../../context/TranslationProvider';
import { useInvitations } from '../../hooks/useAdmin';
import { useCompany, useTeam, useTrucks } from '../../hooks/useCompany';
import { useEstimates } from '../../hooks/useEstimates';
import { useUser } from '../../hooks/useSession';
import { NEW_ESTIMATE } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ChecklistCard } from '../ui/ChecklistCard';

/** Leads a new company's admin to the first booked job, and is not seen again after that. */
export function FirstRunChecklist() {
  const company = useCompany().data;
  const isAdmin = can(useUser(), 'manageCompany');
  return isAdmin && company?.nextJobNumber === FIRST_JOB_NUMBER && <Steps company={company} />;
}

function Steps({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const { items: estimates, loading } = useEstimates();
  const done = setUpProgress({
    company,
    estimates,
    trucks: useTrucks().data?.length ?? 0,
    people: (useTeam().data?.length ?? 1) + useInvitations().length,
  });
  if (loading || done.book) return null;

  function start(step: SetUpStep) {
    if (step !== 'estimate' && step !== 'book') return openTab('Settings', { section: step });
    const unanswered = estimates.find(({ status }) => status !== 'declined');
    openTab('EstimateEditor', { estimateId: unanswered?.id ?? NEW_ESTIMATE });
  }

  return (
    <ChecklistCard
      icon="flag-outline"
      title={t('settings.setUp.title')}
      steps={SET_UP_STEPS.map((step) => ({
        title: t(`settings.setUp.${step}.title`),
        caption: t(`settings.setUp.${step}.caption`),
        state: done[step] ? 'done' : 'pending',
        onPress: () => start(step),
      }))}
    />
  );
}
