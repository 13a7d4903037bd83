import { useSelection } from '../../hooks/useWorkspace';
import type { Outbox } from '../../sync/outbox/Outbox';
import type { QueuedEdit } from '../../sync/outbox/write';
import { ConflictSheet } from './ConflictSheet';
import { MendSheet } from './MendSheet';

interface RefusalSheetProps {
  outbox: Outbox;
  edit: QueuedEdit | undefined;
  onClose: () => void;
}

/** The sheet that settles a refused edit. It goes once the edit is settled, here or in another tab. */
export function RefusalSheet({ edit, ...sheet }: RefusalSheetProps) {
  const stands = useSelection(() => edit && sheet.outbox.shelf.get(edit.id) === edit);
  if (!edit?.refusal || !stands) return null;
  const { current } = edit.refusal;
  return current ? (
    <ConflictSheet key={edit.id} {...sheet} edit={edit} current={current} />
  ) : (
    <MendSheet key={edit.id} {...sheet} edit={edit} refusal={edit.refusal} />
  );
}
