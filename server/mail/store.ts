import type { MailState } from '../../domain/mail';

/** A mail holds no text: that is written when it is sent, from the record that it is about. */
export interface Mail extends MailState {
  id: string;
  companyId: string | null;
  aboutId: string;
}

export interface MailStore {
  find(id: string): Promise<Mail | undefined>;
  add(mail: Mail): Promise<void>;
  update(id: string, state: Pick<Mail, 'status' | 'sentAt'>): Promise<void>;
}
