import { Children, Fragment, isValidElement } from 'react';
import type { ViewProps } from 'react-native';
import { Divider } from '../primitives/Divider';
import { Inset } from './Inset';

/** Rows in one inset, with a hairline between them. */
export function RowGroup({ children, ...props }: ViewProps) {
  return (
    <Inset gap={undefined} padding={undefined} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Inset>
  );
}
