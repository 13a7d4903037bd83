import type { MailStore } from '../../../server/mail/store';
import type { Tables } from './tables';

export const mailStore = ({ mails }: Tables): MailStore => ({
  find: async (id) => mails.get(id),
  async latestAbout(companyId, aboutIds) {
    const all = mails.where((row) => row.companyId === companyId && aboutIds.includes(row.aboutId));
    return [...new Map(all.map((row) => [`${row.aboutId} ${row.kind}`, row])).values()];
  },
  undelivered: async (companyId, refusedSince) =>
    mails
      .where((row) => row.companyId === companyId)
      .filter(
        ({ status, queuedAt }) =>
          status === 'failing' || (status === 'refused' && queuedAt > refusedSince),
      ),
  removeAbout: async (aboutIds) => mails.remove((row) => aboutIds.includes(row.aboutId)),
  add: async (mail) => mails.put(mail.id, mail),
  update: async (id, state) => mails.patch(id, state),
});
