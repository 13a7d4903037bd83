import { useConfirm } from '../../context/DialogProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { useComingJobsText } from '../dispatch/people/useComingJobsText';
import { Button } from '../ui/Button';

interface StandingButtonProps {
  active: boolean;
  /** The truck or person whose coming jobs the question lists. */
  scheduled?: { id: string; name: string };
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
  scheduled,
  label,
  question,
  doneMessage,
  onChange,
  onDone,
}: StandingButtonProps) {
  const confirm = useConfirm();
  const { busy, attempt } = useAttempt();
  const comingJobsText = useComingJobsText();

  async function isConfirmed() {
    let jobs = '';
    if (scheduled && !(await attempt(async () => (jobs = await comingJobsText(scheduled)))))
      return false;
    const message = `${question.message}\n\n${jobs}`.trim();
    return confirm({ title: question.title, message, confirmLabel: label, destructive: true });
  }

  async function toggle() {
    if (active && !(await isConfirmed())) return;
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
