import axios from 'axios';
import { z } from 'zod';
import { authHeaders, call, type Api } from './api';

const addressOf = (api: Api, url: string, params: object) =>
  axios.getUri({ baseURL: api.address() ?? undefined, url, params });

/** Where the device fetches the CSV of a list or a report. */
export const locateCsv = async (api: Api, path: string, filter: object) => ({
  url: addressOf(api, `/${path}/export`, filter),
  headers: authHeaders(api),
});

/** A link to the company's zip that works once and needs no header. */
export async function locateArchive(api: Api) {
  const ticket = await call<{ ticket: string }>(
    api,
    { method: 'POST', url: '/company/export/ticket' },
    z.object({ ticket: z.string() }),
  );
  return { url: addressOf(api, '/company/export/download', ticket) };
}
