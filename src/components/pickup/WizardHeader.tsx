import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Phase } from '../../../domain/field/entry';
import type { Step } from '../../../domain/field/steps';
import type { Job } from '../../../domain/jobs/job';
import { getAgreedRoute } from '../../../domain/paperwork/route';
import { assignmentOf } from '../../../domain/schedule/trips';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { useContact } from '../../hooks/useContact';
import { useNames } from '../../hooks/useNames';
import { Button } from '../ui/Button';
import { NumberTag } from '../ui/NumberTag';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatusPill } from '../ui/StatusPill';
import { JobTimerButton } from './JobTimer';
import { stepTitleKey } from './steps/stepTitleKey';
import { UploadsPill } from './UploadsPill';
import { useWizardLayout } from './useWizardLayout';

export interface FrameProps {
  job: Job;
  phase: Phase;
  onClose: () => void;
}

/** On a phone it has room only for the open step's name and for its children. */
export function WizardHeader({
  job,
  phase,
  step,
  onClose,
  children,
}: PropsWithChildren<FrameProps & { step?: Step }>) {
  const { t } = useTranslation();
  const { isCompact, isWide } = useWizardLayout();
  const styles = useStyles();
  const names = useNames();
  const { call } = useContact();
  const address = getAgreedRoute(job)[phase === 'pickup' ? 'origin' : 'dest'];

  if (isCompact) {
    return (
      <View style={styles.header}>
        <ScreenHeader
          singleLine
          title={step ? t(stepTitleKey(phase, step)) : t(`pickup.${phase}.name`)}
          caption={`#${job.number} · ${step ? t(`pickup.${phase}.name`) : job.customerName}`}
          onClose={onClose}
        >
          {children}
        </ScreenHeader>
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <ScreenHeader
        singleLine
        title={t(`pickup.${phase}.title`, { name: job.customerName })}
        caption={`${address} · ${names.truck(assignmentOf(job, phase).truckId)}`}
        badges={
          <>
            <NumberTag value={job.number} />
            {(isWide || !step) && <StatusPill status={job.status} />}
          </>
        }
        onClose={onClose}
      >
        {step && <UploadsPill job={job} />}
        {step && <JobTimerButton job={job} />}
        <Button
          variant="quiet"
          icon="call-outline"
          iconOnly={!isWide}
          label={t('pickup.callCustomer')}
          onPress={() => call(job.customerPhone)}
        />
      </ScreenHeader>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Overlaps the step's top padding, so that scrolled content stops short of the buttons.
  header: {
    zIndex: 1,
    marginBottom: -space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    backgroundColor: colors.page,
  },
}));
