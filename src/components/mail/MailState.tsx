import type { MailKind } from '../../../domain/mail';
import { useMail } from '../../hooks/useMail';
import { MailLine } from './MailLine';

/** Whether the mail about a record has gone. Draws nothing if there is none. */
export const MailState = ({ aboutId, kind }: { aboutId: string; kind?: MailKind }) =>
  useMail(aboutId)
    .filter((mail) => !kind || mail.kind === kind)
    .map((mail) => <MailLine key={mail.id} mail={mail} />);
