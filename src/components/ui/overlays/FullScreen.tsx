import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorRole } from '../../../constants/palette';
import { useTheme } from '../../../context/ThemeProvider';
import type { ModalWindowProps } from './ModalWindow';
import { Overlay } from './Overlay';

/** An overlay that hides the whole app, and keeps its content clear of the system bars. */
export function FullScreen({
  ground,
  children,
  ...window
}: ModalWindowProps & { ground: ColorRole }) {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <Overlay {...window}>
      <View style={[{ flex: 1, backgroundColor: colors[ground] }, clear]}>{children}</View>
    </Overlay>
  );
}
