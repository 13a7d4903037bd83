import type { PropsWithChildren } from 'react';
import { Modal, View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';

export interface ModalWindowProps extends PropsWithChildren {
  label: string;
  /** Called for Escape, Android's Back and a tap outside. */
  onDismiss: () => void;
}

/**
 * A dimmed window over the app. The platform's modal keeps the opener's React context, and in a
 * browser brings the dialog role, Escape, the focus trap and the return of focus.
 */
export function ModalWindow({ label, onDismiss, children }: ModalWindowProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {/* Not a Pressable, which would be the first thing to take the keyboard's focus. */}
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Or a touch browser goes on to click whatever the tap uncovers.
          event.preventDefault();
          onDismiss();
        }}
        style={styles.scrim}
      />
      {children}
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
