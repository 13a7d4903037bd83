import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../../constants/tokens';
import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { Rect, Size } from '../../../device/geometry';
import { themedStyles } from '../../../hooks/themedStyles';
import type { ScanResult } from '../../../hooks/useScanner';
import { CameraGate } from '../../camera/CameraGate';
import { Row } from '../../primitives/Flex';
import { Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { AimingFrame } from './AimingFrame';

interface ViewfinderProps extends PropsWithChildren {
  isOn: boolean;
  result: ScanResult | null;
  /** Without it the picture stays, but nothing is read. */
  onCode: ((code: string) => void) | undefined;
  onType: () => void;
}

const RESULT_HEIGHT = 184;
const CONTROLS_HEIGHT = 76;
const FRAME_SIDE = { min: 140, max: 320 };
/** Below this height, the hint shares a row with the controls. */
const TALL_MIN_HEIGHT = 570;

/** Centres the frame, then lowers it if the result card would overlap it. */
function getAimingFrame({ width, height }: Size): Rect {
  const availableHeight = height - RESULT_HEIGHT - CONTROLS_HEIGHT;
  const side = Math.round(
    Math.max(FRAME_SIDE.min, Math.min(width * 0.6, height * 0.44, availableHeight, FRAME_SIDE.max)),
  );
  const preferredY = Math.max((height - side) / 2, RESULT_HEIGHT);
  const y = Math.max(space.sm, Math.min(preferredY, height - CONTROLS_HEIGHT - side));
  return { x: (width - side) / 2, y, width: side, height: side };
}

/** The camera with its aiming frame. Its children, the last result, lie over the top of it. */
export function Viewfinder({ isOn, result, onCode, onType, children }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Camera } = useDevice();
  const [size, setSize] = useState<Size>();
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const [isCrowded, setIsCrowded] = useState(false);
  const frame = size && getAimingFrame(size);
  const isTall = !size || size.height >= TALL_MIN_HEIGHT;
  const fitsHint = !size || size.height >= FRAME_SIDE.min + CONTROLS_HEIGHT;

  const preview = (fail: () => void) =>
    frame &&
    isOn && (
      <>
        <Camera
          frame={frame}
          torch={torch}
          onCode={onCode}
          onCrowded={setIsCrowded}
          onReady={(camera) => setHasTorch(camera.hasTorch)}
          onFailure={fail}
        />
        <AimingFrame frame={frame} result={result} />
        {(isCrowded || fitsHint) && (
          <View
            style={[
              styles.hintRow,
              isTall ? { top: frame.y + frame.height + space.md } : styles.betweenControls,
            ]}
          >
            <Text
              variant={isTall ? 'body' : 'caption'}
              color="onMedia"
              weight="medium"
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.hint}
            >
              {t(isCrowded ? 'pickup.scan.crowded' : 'pickup.scan.aim')}
            </Text>
          </View>
        )}
      </>
    );

  return (
    <View
      role="region"
      aria-label={t('pickup.scan.camera')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.viewfinder}
    >
      <CameraGate instead={t('pickup.scan.withoutCamera')}>{preview}</CameraGate>
      <Row wrap gap="sm" justify={hasTorch ? 'between' : 'end'} padding="md">
        {hasTorch && (
          <Button
            role="switch"
            aria-checked={torch}
            size="glove"
            variant="media"
            iconOnly={!isTall}
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            iconColor={torch ? 'brand' : undefined}
            label={t('evidence.camera.light')}
            onPress={() => setTorch(!torch)}
          />
        )}
        <Button
          size="glove"
          variant="media"
          iconOnly={!isTall}
          icon="keypad-outline"
          label={t('pickup.scan.typeCode')}
          onPress={onType}
        />
      </Row>
      <View style={styles.result}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.media,
  },
  hintRow: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  betweenControls: {
    left: CONTROLS_HEIGHT,
    right: CONTROLS_HEIGHT,
    bottom: 0,
    minHeight: CONTROLS_HEIGHT,
  },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.mediaScrim,
  },
  result: { position: 'absolute', top: space.md, left: space.md, right: space.md },
}));
