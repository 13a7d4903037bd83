import { useEffect, useState, type PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';

export interface ModalWindowProps extends PropsWithChildren {
  label: string;
  /** Called for Escape and Android's Back. */
  onDismiss: () => void;
}

const PRESENTATION_TIMEOUT_MS = 1_500;

/**
 * A transparent window over the app. The platform's modal keeps the opener's React context, and in
 * a browser brings the dialog role, Escape, the focus trap and the return of focus.
 */
export function ModalWindow({ label, onDismiss, children }: ModalWindowProps) {
  const { attempt, onShow } = usePresentationRetry();
  return (
    <Modal
      key={attempt}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onShow={onShow}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

/**
 * iOS rejects a modal while its presenter shows another, such as the share sheet or the date
 * picker, and React Native does not retry. `attempt` increments until `onShow` is called.
 */
function usePresentationRetry() {
  const [attempt, setAttempt] = useState(0);
  const [isPending, setIsPending] = useState(Platform.OS === 'ios');

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setAttempt(attempt + 1), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [attempt, isPending]);

  return { attempt, onShow: () => setIsPending(false) };
}
