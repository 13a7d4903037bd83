import { useState } from 'react';
import { useTranslation } from '../../context/TranslationProvider';
import { useMail } from '../../hooks/useMail';
import type { OfficeDay } from '../../hooks/useOfficeDay';
import { UndeliveredMail } from '../mail/UndeliveredMail';
import { Column } from '../primitives/Flex';
import { Card } from '../ui/Card';
import { GroupLabel } from '../ui/GroupLabel';
import { EmptyState } from '../ui/states/EmptyState';
import { Bone, Skeleton } from '../ui/states/Skeleton';
import { ConcernCard } from './ConcernCard';
import { FixSheet, type Fix } from './FixSheet';
import { UnansweredCard } from './UnansweredCard';

export function NeedsYou({ day }: { day: OfficeDay }) {
  const { t } = useTranslation();
  const [fixing, setFixing] = useState<Fix | null>(null);
  const { concerns, timeOff, unanswered, isComplete } = day;
  const isAllWell = useMail().length + concerns.length + unanswered.length === 0;

  return (
    <Column gap="md">
      <GroupLabel title={t('today.needsYou')} />
      {concerns.map(({ kind, trips }) => (
        <ConcernCard key={kind} kind={kind} trips={trips} timeOff={timeOff} onFix={setFixing} />
      ))}
      {unanswered.length > 0 && <UnansweredCard estimates={unanswered} />}
      <UndeliveredMail />
      {isAllWell && (
        <Card>
          {isComplete ? (
            <EmptyState
              icon="checkmark-circle-outline"
              tone="success"
              title={t('today.allWell.title')}
              message={t('today.allWell.message')}
            />
          ) : (
            <Skeleton>
              <Bone width="55%" height={24} />
              <Bone height={56} />
            </Skeleton>
          )}
        </Card>
      )}
      {fixing && <FixSheet {...fixing} onClose={() => setFixing(null)} />}
    </Column>
  );
}
