import { useState } from 'react';
import { useTranslation } from '../../context/TranslationProvider';
import type { Failure } from '../../sync/failure';
import type { Backlog, SendQueue } from '../../sync/outbox/backlog';
import { isEdit, type QueuedEdit, type Write } from '../../sync/outbox/write';
import { Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Button, type Action } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { RefusalSheet } from './RefusalSheet';
import { SyncRow } from './SyncRow';
import { useSettle } from './useSettle';
import { useSyncWords } from './useSyncWords';
import { WriteRow } from './WaitingRows';

interface RefusedRowsProps extends Pick<Backlog, 'refusedWrites' | 'refusedUploads'> {
  queue: SendQueue;
}

export function RefusedRows({ queue, refusedWrites, refusedUploads }: RefusedRowsProps) {
  const { t } = useTranslation();
  const { settle, discard } = useSettle();
  const [settling, setSettling] = useState<QueuedEdit>();
  const { outbox, uploads } = queue;
  const sendAgain = t('sync.refusal.sendAgain');

  const remedyFor = (write: Write): Action =>
    isEdit(write)
      ? {
          label: t(write.refusal?.current ? 'sync.conflict.compare' : 'sync.refusal.mend'),
          onPress: () => setSettling(write),
        }
      : { label: sendAgain, onPress: () => settle(() => outbox.retry(write.id)) };

  return (
    <>
      <RowGroup>
        {refusedWrites.map(({ write, ...waiting }) => (
          <WriteRow key={write.id} write={write} {...waiting}>
            <Remedies
              refusal={write.refusal}
              remedy={remedyFor(write)}
              canDiscard={outbox.canDiscard(write)}
              onDiscard={() =>
                discard(() => outbox.discard(write.id), outbox.builtOn(write).length)
              }
            />
          </WriteRow>
        ))}
        {refusedUploads.map((upload) => (
          <SyncRow
            key={upload.mediaId}
            title={t('sync.job', { number: upload.jobNumber })}
            caption={t(`sync.files.${upload.kind}`)}
          >
            <Remedies
              refusal={upload.refusal}
              remedy={{ label: sendAgain, onPress: () => uploads.retry(upload.mediaId) }}
              canDiscard={uploads.canDiscard(upload)}
              onDiscard={() => discard(() => uploads.discard(upload.mediaId))}
            />
          </SyncRow>
        ))}
      </RowGroup>
      <RefusalSheet outbox={outbox} edit={settling} onClose={() => setSettling(undefined)} />
    </>
  );
}

interface RemediesProps {
  refusal: Failure | undefined;
  remedy: Action;
  canDiscard: boolean;
  onDiscard: () => void;
}

function Remedies({ refusal, remedy, canDiscard, onDiscard }: RemediesProps) {
  const { t } = useTranslation();
  const words = useSyncWords();
  return (
    <>
      {refusal && <Text color="danger">{words.why(refusal)}</Text>}
      {!canDiscard && <Caption>{t('sync.refusal.signed')}</Caption>}
      <Row wrap gap="sm">
        <Button size="touch" {...remedy} />
        {canDiscard && (
          <Button
            size="touch"
            variant="outline"
            label={t('sync.refusal.discard')}
            onPress={onDiscard}
          />
        )}
      </Row>
    </>
  );
}
