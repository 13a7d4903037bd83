import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../../constants/tokens';
import { useDevice } from '../../../context/DeviceProvider';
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

function frameIn({ width, height }: Size): Rect {
  const side = Math.round(Math.min(width * 0.6, height * 0.44, 320));
  return { x: (width - side) / 2, y: (height - side) / 2, width: side, height: side };
}

/** The camera with its aiming frame. Its children, the last result, lie over the top of it. */
export function Viewfinder({ isOn, result, onCode, onType, children }: ViewfinderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Camera } = useDevice();
  const [frame, setFrame] = useState<Rect>();
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const [isCrowded, setIsCrowded] = useState(false);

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
        <Text
          color="onMedia"
          weight="medium"
          align="center"
          style={[styles.hint, { top: frame.y + frame.height + space.md }]}
        >
          {t(isCrowded ? 'pickup.scan.crowded' : 'pickup.scan.aim')}
        </Text>
      </>
    );

  return (
    <View
      role="region"
      aria-label={t('pickup.scan.camera')}
      onLayout={({ nativeEvent }) => setFrame(frameIn(nativeEvent.layout))}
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
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            iconColor={torch ? 'brand' : undefined}
            label={t('evidence.camera.light')}
            onPress={() => setTorch(!torch)}
          />
        )}
        <Button
          size="glove"
          variant="media"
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
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.mediaScrim,
  },
  result: { position: 'absolute', top: space.md, left: space.md, right: space.md },
}));
