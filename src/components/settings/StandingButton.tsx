import { useConfirm } from '../../context/DialogProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { Button } from '../ui/Button';

interface StandingButtonProps {
  active: boolean;
  label: string;
  /** Asked before taking someone or something out of service. */
  question: { title: string; message: string };
  doneMessage: string;
  onChange(active: boolean): Promise<unknown>;
  onDone(): void;
}

/** Takes a person or a truck out of service, or brings them back. */
export function StandingButton({
  active,
  label,
  question,
  doneMessage,
  onChange,
  onDone,
}: StandingButtonProps) {
  const confirm = useConfirm();
  const { busy, attempt } = useAttempt();

  async function toggle() {
    if (active && !(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    if (await attempt(() => onChange(!active), doneMessage)) onDone();
  }

  return (
    <Button
      fill
      variant="outline"
      color={active ? 'danger' : 'text'}
      label={label}
      busy={busy}
      onPress={toggle}
    />
  );
}
