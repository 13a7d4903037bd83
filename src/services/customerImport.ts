import { z } from 'zod';
import {
  importProgressSchema,
  type ImportOptions,
  type ImportPreview,
  type ImportProgress,
  type ImportReport,
} from '../../domain/customerImport/report';
import type { UploadPart } from '../device/DeviceStorage';
import { call, type Api } from './api';

const SLOWEST_IMPORT_MS = 10 * 60_000;

const sendsFileTo =
  <Reply>(url: string) =>
  (api: Api, file: UploadPart, options: ImportOptions) => {
    const data = new FormData();
    for (const [name, value] of Object.entries(options)) data.append(name, String(value ?? ''));
    data.append('file', file as Blob);
    const headers = { 'Content-Type': 'multipart/form-data' };
    return call<Reply>(
      api,
      { method: 'POST', url, data, headers, timeout: SLOWEST_IMPORT_MS },
      z.object({ duplicates: z.array(z.unknown()) }),
    );
  };

export const previewImport = sendsFileTo<ImportPreview>('/customers/import/preview');
export const importCustomers = sendsFileTo<ImportReport>('/customers/import');

export const getImportProgress = (api: Api) =>
  call<ImportProgress>(api, { url: '/customers/import/progress' }, importProgressSchema);
