import { reviewDecisionSchema, type ReviewDecision } from '../../../../domain/field/review';
import {
  causesOfReview,
  entriesUnderReview,
  withVerdict,
} from '../../../../domain/jobs/reviewCase';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { jobEdits } from '../../../sync/edits/jobEdits';
import { Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { GroupLabel } from '../../ui/GroupLabel';
import { Inset } from '../../ui/Inset';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/RowGroup';
import { StatusPill } from '../../ui/StatusPill';
import type { JobSheetProps } from '../edit/JobSheetProps';
import { useSaveJob } from '../edit/useSaveJob';
import { EventRail } from '../timeline/EventRail';
import { CrewWork } from './CrewWork';

const DECISIONS = reviewDecisionSchema.shape.decision.options;

export function ReviewSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  const save = useSaveJob(job, onClose);
  const { busy, attempt } = useAttempt();
  const work = entriesUnderReview(job);
  const causes = causesOfReview(job);
  // With no entries to judge, there is only the office's own late edit to take note of.
  const hasChoice = work.length > 0;
  const decide = (decision: ReviewDecision['decision']) =>
    attempt(() => save(jobEdits.review, { decision }), t(`jobs.timeline.reviewed.${decision}`));

  return (
    <Sheet
      icon="flag-outline"
      title={t('jobs.review.title', { number: job.number })}
      caption={job.customerName}
      footer={
        <>
          {hasChoice && (
            <Button
              fill
              variant="outline"
              label={t('jobs.review.set_aside.label')}
              disabled={busy}
              onPress={() => decide('set_aside')}
            />
          )}
          <Button
            fill
            label={t(hasChoice ? 'jobs.review.accept.label' : 'jobs.review.acceptAsSigned')}
            busy={busy}
            onPress={() => decide('accept')}
          />
        </>
      }
      onClose={onClose}
    >
      <Text>
        {job.review.reasons.map((reason) => t(`jobs.review.reasons.${reason}`)).join(' ')}
      </Text>
      {causes.length > 0 && (
        <>
          <GroupLabel title={t('jobs.review.hadChanged')} />
          <Inset>
            <EventRail events={causes} />
          </Inset>
        </>
      )}
      {hasChoice ? (
        <>
          <GroupLabel title={t('jobs.review.crewDid')} />
          <CrewWork job={job} entries={work} />
          <GroupLabel title={t('jobs.review.choice')} />
          <RowGroup>
            {DECISIONS.map((decision) => (
              <ListRow
                key={decision}
                title={t(`jobs.review.${decision}.if`)}
                caption={t(`jobs.review.${decision}.then`)}
                trailing={<StatusPill status={withVerdict(job, decision).job.status} />}
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <Notice message={t('jobs.review.signedWithout')} />
      )}
    </Sheet>
  );
}
