import { View } from 'react-native';
import { radius, space, widths } from '../../constants/tokens';
import type { Rect, Size } from '../../device/geometry';
import { themedStyles } from '../../hooks/themedStyles';
import { Text } from '../primitives/Text';

/** Width to height of an ID-1 card, such as a driver's licence. */
export const CARD_SHAPE = 85.6 / 53.98;
const SHARE_OF_PREVIEW = 0.88;

export function cardFrameIn(preview: Size): Rect {
  const room = Math.min(preview.width, preview.height * CARD_SHAPE, widths.reading);
  const width = room * SHARE_OF_PREVIEW;
  const height = width / CARD_SHAPE;
  return { x: (preview.width - width) / 2, y: (preview.height - height) / 2, width, height };
}

/** Dims all of the preview that the photo will leave out. `label` names the card's side. */
export function CardFrame({ frame, label }: { frame: Rect; label: string }) {
  const styles = useStyles();
  const { x, y, width, height } = frame;
  return (
    <View aria-hidden style={[styles.frame, { left: x, top: y, width, height }]}>
      <Text variant="subtitle" color="onMedia" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.onMedia,
    boxShadow: `0 0 0 1500px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  label: {
    alignSelf: 'center',
    overflow: 'hidden',
    marginTop: -space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.mediaScrim,
  },
}));
