import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { themes } from '../../../constants/palette';
import { radius } from '../../../constants/tokens';
import type { Rect } from '../../../device/geometry';
import type { ScanResult } from '../../../hooks/useScanner';
import { RESULT_LOOKS } from './resultLooks';

const FLASH_MS = 700;
const TURNS = [0, 90, 180, 270];
// The bright tones, since the ground is a camera picture in either theme.
const { colors, fills } = themes.dark;

/** Four corners, which flash in a result's colour where the eyes already are. */
export function AimingFrame({ frame, result }: { frame: Rect; result: ScanResult | null }) {
  const [faded, setFaded] = useState(result);
  useEffect(() => {
    const timer = setTimeout(() => setFaded(result), FLASH_MS);
    return () => clearTimeout(timer);
  }, [result]);
  const tone = result && result !== faded ? RESULT_LOOKS[result.kind].tone : null;
  const { x: left, y: top, width, height } = frame;

  return (
    <View
      style={[styles.frame, { left, top, width, height }, tone && { backgroundColor: fills[tone] }]}
    >
      {TURNS.map((degrees) => (
        <View
          key={degrees}
          style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${degrees}deg` }] }]}
        >
          <View style={[styles.corner, styles.outline]} />
          <View style={[styles.corner, { borderColor: colors[tone ?? 'onMedia'] }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', borderRadius: radius.sheet, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 46,
    height: 46,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.sheet,
  },
  // Keeps the corners in sight on a white label.
  outline: {
    top: -1,
    left: -1,
    width: 48,
    height: 48,
    borderTopWidth: 6,
    borderLeftWidth: 6,
    borderColor: colors.scrim,
  },
});
