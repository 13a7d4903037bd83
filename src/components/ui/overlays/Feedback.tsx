import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../constants/tokens';
import { useOpenQuestion } from '../../../context/DialogProvider';
import { useShownToast } from '../../../context/ToastProvider';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastCard } from './ToastCard';

/** Where the current toast and the open question are drawn. */
export function Feedback() {
  const { top } = useSafeAreaInsets();
  const toast = useShownToast();
  const question = useOpenQuestion();
  return (
    <>
      <View role="status" style={[styles.toasts, { top: top + space.md }]}>
        {toast && <ToastCard key={toast.message} {...toast} />}
      </View>
      {question && <ConfirmDialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
