export interface Letter {
  /** Shown as the sender, beside the server's own address. */
  fromName: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Buffer }[];
}

/** The mail server will never take this recipient, so trying again is of no use. */
export class AddressRefused extends Error {}

export interface Mailer {
  /** Every try with the same `id` carries the same Message-ID. */
  send(mail: Letter & { id: string; to: string }): Promise<void>;
  /** Why the last mail did not go, or null. */
  trouble(): string | null;
}
