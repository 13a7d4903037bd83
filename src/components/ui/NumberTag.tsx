import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { Caption } from '../primitives/Text';
import { Inset } from './Inset';

/** A job's number as "#1042", or any short code as it is given. */
export const NumberTag = memo(function NumberTag({ value }: { value: number | string }) {
  return (
    <Inset padding={undefined} style={styles.tag}>
      <Caption color="text" weight="bold" tabular>
        {typeof value === 'number' ? `#${value}` : value}
      </Caption>
    </Inset>
  );
});

const styles = StyleSheet.create({ tag: { paddingHorizontal: space.sm, paddingVertical: 3 } });
