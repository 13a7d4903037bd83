import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/themedStyles';

/** A hairline across a column, or down a row. */
export const Divider = memo(function Divider() {
  return <View style={useStyles().line} />;
});

const useStyles = themedStyles(({ colors }) => ({
  line: { alignSelf: 'stretch', minWidth: 1, minHeight: 1, backgroundColor: colors.hairline },
}));
