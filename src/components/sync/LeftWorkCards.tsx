import { useTranslation } from '../../context/TranslationProvider';
import { useBacklog } from '../../hooks/useBacklog';
import { useSelection } from '../../hooks/useWorkspace';
import type { LeftQueue } from '../../sync/outbox/LeftWork';
import { Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { SectionCard } from '../ui/SectionCard';
import { RefusedRows } from './RefusedRows';
import { WaitingRows } from './WaitingRows';

/** For an admin: what people who have left never sent from this device. */
export function LeftWorkCards() {
  const queues = useSelection(({ leftWork }) => leftWork.all);
  return queues.map((queue) => <LeftWorkCard key={queue.person.id} queue={queue} />);
}

function LeftWorkCard({ queue }: { queue: LeftQueue }) {
  const { t } = useTranslation();
  const backlog = useBacklog(queue);
  const { name } = queue.person;
  return (
    <SectionCard icon="person-remove-outline" tone="warning" title={t('sync.left.title', { name })}>
      <Text color="supporting">{t('sync.left.message', { name })}</Text>
      {backlog.hasRefused && <RefusedRows queue={queue} {...backlog} />}
      {backlog.hasWaiting && <WaitingRows {...backlog} />}
      {!queue.worker.running && (
        <Button
          icon="paper-plane-outline"
          label={t('sync.left.send', { name })}
          onPress={() => queue.worker.start()}
        />
      )}
    </SectionCard>
  );
}
