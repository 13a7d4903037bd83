import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { apiErrorSchema } from '../../domain/apiError';
import type { Page } from '../../domain/values';
import { Refused, Unreachable } from './errors';

export const TIMEOUT_MS = 15_000;

/** The way to the server, and who is asking. */
export interface Api {
  address(): string | null;
  adapter?: AxiosAdapter;
  token?: string | null;
  /** The id of someone who has left, whose unsent work an admin is sending. */
  sentFor?: string;
  onUnauthorized?(): void;
  onUnreachable?(): void;
}

export const authHeaders = ({ token }: Api): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

/**
 * Rejects with `Refused` or `Unreachable`. A Wi-Fi portal answers 200 as well, so a success must
 * also pass `isOurs`.
 */
export async function exchange<Body>(
  api: Api,
  request: AxiosRequestConfig,
  isOurs: (reply: AxiosResponse<unknown>) => boolean,
): Promise<AxiosResponse<Body>> {
  const reply = await axios
    .request<Body>({
      baseURL: api.address() ?? undefined,
      adapter: api.adapter,
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...request,
      headers: { ...authHeaders(api), 'Sent-For': api.sentFor, ...request.headers },
    })
    .catch(() => null);
  if (reply && reply.status < 300 && isOurs(reply)) return reply;

  const refusal = apiErrorSchema.safeParse(reply?.data).data;
  if (!refusal) {
    if (!request.signal?.aborted) api.onUnreachable?.();
    throw new Unreachable();
  }
  if (refusal.error.code === 'unauthorized') api.onUnauthorized?.();
  throw new Refused(refusal);
}

export const holds =
  (mark: z.ZodType) =>
  ({ data }: AxiosResponse<unknown>): boolean =>
    mark.safeParse(data).success;

/** `mark` need only describe enough of the body to tell it from a stranger's. */
export const call = async <Body>(
  api: Api,
  request: AxiosRequestConfig,
  mark: z.ZodType,
): Promise<Body> => (await exchange<Body>(api, request, holds(mark))).data;

export const echoOf = (id: string) => z.object({ id: z.literal(id) });

const pageMark = z.object({ items: z.array(z.unknown()), nextCursor: z.string().nullable() });

export const getPage = <Item>(api: Api, url: string, params?: object) =>
  call<Page<Item>>(api, { url, params }, pageMark);

const doneMark = z.object({ ok: z.literal(true) });

/** A call whose reply says only that it was done. */
export async function command(
  api: Api,
  method: 'POST' | 'DELETE',
  url: string,
  data?: object,
): Promise<void> {
  await call(api, { method, url, data }, doneMark);
}
