import type { MailState } from '../../domain/mail';

/** A mail holds no text: that is written when it is sent, from the record that it is about. */
export interface Mail extends MailState {
  companyId: string | null;
}

export interface MailStore {
  find(id: string): Promise<Mail | undefined>;
  /** For each of these records, its latest mail of each kind. */
  latestAbout(companyId: string, aboutIds: string[]): Promise<Mail[]>;
  /** What is failing, and what was queued since `refusedSince` and refused. */
  undelivered(companyId: string, refusedSince: string): Promise<Mail[]>;
  removeAbout(aboutIds: string[]): Promise<void>;
  add(mail: Mail): Promise<void>;
  update(id: string, state: Pick<Mail, 'status' | 'sentAt'>): Promise<void>;
}
