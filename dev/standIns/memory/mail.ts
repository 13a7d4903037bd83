import type { MailStore } from '../../../server/mail/store';
import type { Tables } from './tables';

export const mailStore = ({ mails }: Tables): MailStore => ({
  find: async (id) => mails.get(id),
  add: async (mail) => mails.put(mail.id, mail),
  update: async (id, state) => mails.patch(id, state),
});
