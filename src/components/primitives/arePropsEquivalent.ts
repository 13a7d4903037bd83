import isDeepEqual from 'fast-deep-equal';
import { isValidElement } from 'react';

function isEquivalent(previous: unknown, next: unknown): boolean {
  if (Object.is(previous, next)) return true;
  if (Array.isArray(previous) && Array.isArray(next)) {
    return (
      previous.length === next.length &&
      previous.every((item, index) => isEquivalent(item, next[index]))
    );
  }
  if (!isValidElement<object>(previous) || !isValidElement<object>(next)) return false;
  return (
    previous.type === next.type &&
    previous.key === next.key &&
    arePropsEquivalent(previous.props, next.props)
  );
}

/**
 * A comparator for `memo`. JSX creates styles and elements anew at each render, so those are
 * compared by value, and all other props by identity.
 */
export function arePropsEquivalent<Props extends object>(previous: Props, next: Props): boolean {
  const names = Object.keys(next) as (keyof Props)[];
  return (
    names.length === Object.keys(previous).length &&
    names.every(
      (name) =>
        name in previous &&
        (name === 'style' ? isDeepEqual : isEquivalent)(previous[name], next[name]),
    )
  );
}
