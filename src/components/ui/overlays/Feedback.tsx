import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { heights, space } from '../../../constants/tokens';
import { useOpenQuestion } from '../../../context/DialogProvider';
import { useShownToast } from '../../../context/ToastProvider';
import { useLayout } from '../../../hooks/useLayout';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastCard } from './ToastCard';

/** Where the current toast and the open question are drawn. */
export function Feedback({ toastEdge = 'top' }: { toastEdge?: 'top' | 'bottom' }) {
  const { top, bottom } = useSafeAreaInsets();
  const tabBarHeight = useLayout().isWide ? 0 : heights.glove;
  const position: ViewStyle =
    toastEdge === 'top'
      ? { top: top + space.md, alignItems: 'center' }
      : { bottom: bottom + tabBarHeight + space.lg, alignItems: 'flex-end' };
  const toast = useShownToast();
  const question = useOpenQuestion();
  return (
    <>
      <View role="status" style={[styles.toasts, position]}>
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
    pointerEvents: 'box-none',
  },
});
