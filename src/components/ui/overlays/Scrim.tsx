import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';

/** Dims what is behind a window. Not a Pressable, which would take the keyboard's focus first. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or a touch browser goes on to click whatever the tap uncovers.
        event.preventDefault();
        onPress();
      }}
      style={styles.scrim}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
