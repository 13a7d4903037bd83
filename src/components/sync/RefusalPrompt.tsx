import { useEffect, useState } from 'react';
import { useOpenQuestion } from '../../context/DialogProvider';
import { useIsOverlayOpen } from '../../context/OverlayProvider';
import { useToast } from '../../context/ToastProvider';
import { useSelection, useWorkspace } from '../../hooks/useWorkspace';
import { isEdit, type QueuedEdit } from '../../sync/outbox/write';
import { RefusalSheet } from './RefusalSheet';

/** Puts each edit that the server refuses before its user, once, wherever they are by then. */
export function RefusalPrompt() {
  const { outbox } = useWorkspace();
  const isOverlayOpen = useIsOverlayOpen();
  const openQuestion = useOpenQuestion();
  const isBusy = isOverlayOpen || openQuestion !== undefined;
  const refused = useSelection(() => outbox.unsent.filter(isEdit).filter(({ refusal }) => refusal));
  // Those from before this launch wait on the Sync screen.
  const [told, setTold] = useState(refused);
  const [shown, show] = useState<QueuedEdit>();

  // The "Saved" toast of the optimistic write would contradict the sheet.
  const toast = useToast();
  useEffect(() => {
    if (shown) toast.dismiss();
  }, [shown, toast]);

  const next = refused.find((edit) => !told.includes(edit));
  if (next && !isBusy && !(shown && refused.includes(shown))) {
    setTold([...told, next]);
    show(next);
  }
  return <RefusalSheet outbox={outbox} edit={shown} onClose={() => show(undefined)} />;
}
