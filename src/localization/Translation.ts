import type { english } from './english';

type Texts<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Texts<Source[Key]>;
};

/** Exactly the English keys, so that a missing or extra one fails the type check. */
export type Translation = Texts<typeof english>;
