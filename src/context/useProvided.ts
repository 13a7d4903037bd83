import { use, type Context } from 'react';

/** Reads a context that has no value outside its provider. */
export function useProvided<Value>(context: Context<Value>, provider: string): NonNullable<Value> {
  const value = use(context);
  if (!value) throw new Error(`This component must be inside ${provider}.`);
  return value;
}
