import { useTranslation } from '../../context/TranslationProvider';
import { useCompany } from '../../hooks/useCompany';
import { useContact } from '../../hooks/useContact';
import { Column } from '../primitives/Flex';
import { ScrollArea } from '../primitives/ScrollArea';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/states/EmptyState';
import { StartFieldWorkButton } from './StartFieldWorkButton';
import { WizardHeader, type FrameProps } from './WizardHeader';

type LockedStateProps = FrameProps & { why: 'notOnCrew' | 'waiting' | 'closed' };

function reasonOf({ job, phase, why }: LockedStateProps) {
  if (why === 'closed') return job.status === 'cancelled' ? 'cancelled' : 'delivered';
  if (why === 'waiting') return phase === 'pickup' ? 'noTruck' : 'pickupFirst';
  return why;
}

/** Says why the wizard cannot be run, in place of its steps. */
export function LockedState(props: LockedStateProps) {
  const { t } = useTranslation();
  const officePhone = useCompany().data?.phone;
  const { call } = useContact();
  const reason = reasonOf(props);
  return (
    <Column fill>
      <WizardHeader {...props} />
      <ScrollArea>
        <EmptyState
          icon="lock-closed-outline"
          tone={reason === 'cancelled' ? 'danger' : 'neutral'}
          title={t(`pickup.locked.${reason}.title`)}
          message={t(`pickup.locked.${reason}.message`)}
        >
          <StartFieldWorkButton job={props.job} />
          {reason === 'cancelled' && officePhone ? (
            <Button
              icon="call-outline"
              label={t('pickup.callOffice')}
              onPress={() => call(officePhone)}
            />
          ) : null}
          <Button variant="outline" label={t('common.actions.back')} onPress={props.onClose} />
        </EmptyState>
      </ScrollArea>
    </Column>
  );
}
