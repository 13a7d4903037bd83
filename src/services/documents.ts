import { z } from 'zod';
import type { Phase } from '../../domain/field/entry';
import { call, command, type Api } from './api';
import { getFile } from './media';

export const mailCopy = (api: Api, jobId: string, phase: Phase, to: string) =>
  command(api, 'POST', `/jobs/${jobId}/copies`, { phase, to });

export const getEvidenceFile = (api: Api, jobId: string, itemId?: string) =>
  getFile(api, 'application/pdf', `/jobs/${jobId}/evidence`, { itemId });

export const getStoredPdf = (api: Api, mediaId: string) =>
  getFile(api, 'application/pdf', `/media/${mediaId}`);

const healthMark = z.object({ printer: z.string() });

/** "ok", or why the server can make no PDF. */
export const getPrinterState = async (api: Api): Promise<string> =>
  (await call<z.infer<typeof healthMark>>(api, { url: '/health' }, healthMark)).printer;
