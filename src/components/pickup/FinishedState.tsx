import { stageOf } from '../../../domain/field/stage';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useGuide } from '../../hooks/useGuide';
import { useReopenAfterKill } from '../../hooks/useReopenAfterKill';
import { DocumentActions } from '../evidence/DocumentActions';
import { ChargeFigures } from '../evidence/paperwork/ChargeFigures';
import { Column, Row } from '../primitives/Flex';
import { ScrollArea } from '../primitives/ScrollArea';
import { Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FactStrip } from '../ui/FactStrip';
import { GroupLabel } from '../ui/GroupLabel';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { StatusPill } from '../ui/StatusPill';
import { JobTimerCard } from './JobTimer';
import { StartFieldWorkButton } from './StartFieldWorkButton';
import { UploadsPill } from './UploadsPill';
import { WizardHeader, type FrameProps } from './WizardHeader';
import { useWizardLayout } from './useWizardLayout';

export function FinishedState({ onDeliver, ...frame }: FrameProps & { onDeliver: () => void }) {
  const { job, phase, onClose } = frame;
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useWizardLayout();
  const { counts } = useGuide(job, phase);
  const isSent = job.entries.every((entry) => entry.receivedAt !== null);
  const drivesOn = job.deliveryDate === null && stageOf(job, 'delivery') === 'ready';
  const { finishedAt } = job[phase];
  useReopenAfterKill(drivesOn ? `/app/pickup/${job.id}` : null);

  const facts = [
    { label: t('pickup.finished.at'), value: finishedAt ? format.timestamp(finishedAt) : '' },
    { label: t(`pickup.${phase}.scanned`), value: format.number(counts.scanned) },
    { label: t(`pickup.${phase}.absent`), value: format.number(counts.absent) },
    phase === 'pickup'
      ? { label: t('pickup.steps.photos'), value: format.number(counts.photos) }
      : { label: t('pickup.review.newDamage'), value: format.number(job.newDamageCount) },
  ];

  return (
    <Column fill>
      <WizardHeader {...frame}>{isCompact && <StatusPill status={job.status} />}</WizardHeader>
      <ScrollArea width="reading">
        <Card gap="lg">
          <Column gap="sm" align="center">
            <IconTile round icon="checkmark-done" tone="success" size={64} />
            <Text variant="title" heading={2} align="center">
              {t(`pickup.${phase}.finished`)}
            </Text>
            <Text role="status" color="supporting" align="center">
              {t(isSent ? 'pickup.finished.sent' : 'pickup.finished.saved')}
            </Text>
            <UploadsPill job={job} />
          </Column>
          <FactStrip facts={facts} />
          {phase === 'delivery' && <ChargeFigures job={job} hours={job.actualHours ?? undefined} />}
          {job.needsReview && <Notice tone="warning" message={t('pickup.finished.underReview')} />}
          <Column gap="sm">
            <GroupLabel title={t(`evidence.documents.${phase}`)} />
            <DocumentActions job={job} phase={phase} />
          </Column>
        </Card>
        <Row wrap gap="sm">
          <Button
            fill
            size="glove"
            variant="outline"
            label={t('common.actions.done')}
            onPress={onClose}
          />
          {job.deliveryDate === null && (
            <StartFieldWorkButton fill job={job} phase="delivery" onStart={onDeliver} />
          )}
        </Row>
        {drivesOn && <JobTimerCard job={job} />}
      </ScrollArea>
    </Column>
  );
}
