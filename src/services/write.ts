import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { echoOf, exchange, holds, TIMEOUT_MS, type Api } from './api';

/** The record that a write is for, the version it was made on, and its idempotency key. */
export interface Target {
  id: string;
  version: number;
  key: string;
}

export interface Written<Saved> {
  /** As it stands now. Absent if the caller may no longer read it. */
  record?: Saved;
  /** The version that this very write produced, which a repeat may find overtaken. */
  producedVersion: number;
}

const SLOWEST_BYTES_PER_MS = 5;

/** A fixed timeout would cut off a large body on a weak signal at every try. */
export const timeoutFor = (body: unknown): number =>
  TIMEOUT_MS + Math.round(JSON.stringify(body).length / SLOWEST_BYTES_PER_MS);

export async function write<Saved extends { version: number }>(
  api: Api,
  { id, key }: Target,
  request: AxiosRequestConfig,
  mark: z.ZodType = echoOf(id),
): Promise<Written<Saved>> {
  const { data, headers } = await exchange<Saved | { id: string }>(
    api,
    { ...request, headers: { 'Idempotency-Key': key }, timeout: timeoutFor(request.data) },
    holds(mark),
  );
  return {
    record: 'version' in data ? data : undefined,
    producedVersion: Number(headers['produced-version']),
  };
}

export const create = <Saved extends { version: number }>(
  api: Api,
  target: Target,
  url: string,
  fields: object,
) => write<Saved>(api, target, { method: 'POST', url, data: { ...fields, id: target.id } });

export const patch = <Saved extends { version: number }>(
  api: Api,
  target: Target,
  url: string,
  changes: object,
) =>
  write<Saved>(api, target, {
    method: 'PATCH',
    url,
    data: { ...changes, version: target.version },
  });

export const act = <Saved extends { version: number }>(
  api: Api,
  target: Target,
  url: string,
  details: object,
  mark?: z.ZodType,
) =>
  write<Saved>(
    api,
    target,
    { method: 'POST', url, data: { ...details, version: target.version } },
    mark,
  );
