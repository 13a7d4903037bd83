import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Space } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { Column } from './Flex';

interface ColumnsProps extends PropsWithChildren {
  gap?: Space;
  /** Each child's share of the width. Equal unless given. */
  shares?: readonly number[];
  /** One under another. By default, only on a phone; always in the narrow layout. */
  stacked?: boolean;
}

/** The same views in either direction, so that turning the device keeps what was typed in them. */
export function Columns({ gap = 'md', shares, stacked, children }: ColumnsProps) {
  const { isPhone, isNarrow } = useLayout();
  const sideBySide = !isNarrow && !(stacked ?? isPhone);
  return (
    <Column gap={gap} style={sideBySide && { flexDirection: 'row' }}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={sideBySide && { flex: shares?.[index] ?? 1 }}>{child}</View>,
      )}
    </Column>
  );
}
