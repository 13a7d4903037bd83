import type { MailState } from '../../domain/mail';
import { listMail } from '../services/mail';
import { valueRead } from '../sync/reads/values';
import { useCachedRead } from './useRead';

/** The latest mail of each kind about a record or, given none, all that has not got through. */
export const useMail = (aboutId?: string): MailState[] =>
  useCachedRead({
    ...valueRead(`mail ${aboutId ?? 'undelivered'}`, [], (api) => listMail(api, aboutId)),
    staleAfter: ({ kind, id }) => kind === 'mail' || id === aboutId,
  }).data ?? [];
