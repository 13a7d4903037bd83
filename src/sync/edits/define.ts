import type { z } from 'zod';
import type { User } from '../../../domain/accounts/user';
import type { Api } from '../../services/api';
import type { Target, Written } from '../../services/write';
import type { Rows, Subject, Whole } from '../records';

export type EditInput = Record<string, unknown>;

/** What is known on the device when an unsent write is drawn. */
export interface Scene {
  recordId: string;
  /** When the write was made. */
  at: string;
  user: User;
  customerName(id: string): string;
}

export type Learn = (subject: Subject, record: Rows[Subject] | undefined) => void;

interface Kind<S extends Subject, Input extends EditInput, Typed> {
  /** Stored with each unsent write, so it must never change. */
  name: string;
  subject: S;
  /** Checked before the write is queued. */
  input: z.ZodType<Input, Typed>;
  /** Another record whose unsent writes must reach the server first. */
  needs?(input: Input): string | undefined;
  /** `learn` puts any other record that the reply holds into the cache. */
  send(api: Api, target: Target, input: Input, learn: Learn): Promise<Written<Whole<S>>>;
}

export interface CreateKind<
  S extends Subject,
  Input extends EditInput = EditInput,
  Typed = unknown,
> extends Kind<S, Input, Typed> {
  /** The record as the server is expected to make it. */
  build(input: Input, scene: Scene): Whole<S>;
}

export interface ChangeKind<
  S extends Subject,
  Input extends EditInput = EditInput,
  Typed = unknown,
> extends Kind<S, Input, Typed> {
  /** The input is the record's own fields, of which only the changed ones are sent. */
  patches?: true;
  /** What the record must satisfy with the change made. */
  outcome?: z.ZodType;
  /** The fields that the server is expected to change. */
  change(record: Rows[S], input: Input, scene: Scene): Partial<Whole<S>>;
}

export type EditKind<S extends Subject> = CreateKind<S> | ChangeKind<S>;

export const defineCreate = <
  S extends Subject,
  Input extends EditInput,
  Typed,
  Name extends string,
>(
  kind: CreateKind<S, Input, Typed> & { name: Name },
) => kind;

export const defineChange = <
  S extends Subject,
  Input extends EditInput,
  Typed,
  Name extends string,
>(
  kind: ChangeKind<S, Input, Typed> & { name: Name },
) => kind;
