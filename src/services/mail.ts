import type { MailState } from '../../domain/mail';
import { getPage, type Api } from './api';

export const listMail = async (api: Api, aboutId?: string) =>
  (await getPage<MailState>(api, '/mails', { aboutId })).items;
