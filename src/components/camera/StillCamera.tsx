import { useRef, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/tokens';
import { useDevice } from '../../context/DeviceProvider';
import { useToast } from '../../context/ToastProvider';
import { useTranslation } from '../../context/TranslationProvider';
import type { CameraHandle, CameraProps, Picture } from '../../device/Device';
import type { Size } from '../../device/geometry';
import { themedStyles } from '../../hooks/themedStyles';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { Row } from '../primitives/Flex';
import { Touchable } from '../primitives/Touchable';
import { Button } from '../ui/Button';
import { CameraGate } from './CameraGate';
import { CardFrame, cardFrameIn } from './CardFrame';
import { DarkRoom } from './DarkRoom';

interface StillCameraProps extends PropsWithChildren, Pick<CameraProps, 'onLicenceBarcode'> {
  title: string;
  caption: string;
  /** Draws a card-shaped frame and cuts each photo to it. */
  forCard?: boolean;
  onPicture: (picture: Picture) => Promise<unknown>;
  onClose: () => void;
}

/** A full-screen camera that stays open between photos. Children lie over the preview. */
export function StillCamera({
  forCard,
  onPicture,
  onLicenceBarcode,
  children,
  ...room
}: StillCameraProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const { Camera } = useDevice();
  const choose = usePhotoPicker(onPicture);
  const camera = useRef<CameraHandle>(null);
  const [preview, setPreview] = useState<Size>();
  const [ready, setReady] = useState<{ hasTorch: boolean }>();
  const [torch, setTorch] = useState(false);
  const [isShooting, setIsShooting] = useState(false);
  const frame = forCard && preview ? cardFrameIn(preview) : undefined;

  async function shoot() {
    setIsShooting(true);
    const picture = await camera.current
      ?.takePhoto()
      .catch(() => toast.show({ tone: 'danger', message: t('evidence.camera.notTaken') }));
    if (picture) await onPicture(picture);
    setIsShooting(false);
  }

  const light = ready?.hasTorch && (
    <Button
      variant="media"
      role="switch"
      aria-checked={torch}
      iconOnly
      icon={torch ? 'flashlight' : 'flashlight-outline'}
      label={t('evidence.camera.light')}
      onPress={() => setTorch(!torch)}
    />
  );
  const controls = (
    <>
      <Row fill justify="end">
        <Button
          variant="media"
          size="glove"
          icon="images-outline"
          label={t('evidence.camera.choose')}
          aria-label={t('evidence.camera.chooseLabel')}
          onPress={choose}
        />
      </Row>
      <Touchable
        aria-label={t('evidence.camera.shutter')}
        disabled={!ready || isShooting}
        onPress={shoot}
        style={[styles.shutter, !ready && styles.waiting]}
      >
        <View style={styles.release} />
      </Touchable>
      <Row fill>
        <Button
          size="glove"
          icon="checkmark"
          label={t('common.actions.done')}
          onPress={room.onClose}
        />
      </Row>
    </>
  );

  return (
    <DarkRoom {...room} tools={light} controls={controls}>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setPreview(nativeEvent.layout)}
      >
        <CameraGate instead={t('evidence.camera.instead')}>
          {(fail) => (
            <>
              <Camera
                ref={camera}
                {...{ frame, torch, onLicenceBarcode }}
                onReady={setReady}
                onFailure={() => {
                  setReady(undefined);
                  fail();
                }}
              />
              {frame && <CardFrame frame={frame} label={room.title} />}
              {isShooting && <View style={styles.blink} />}
            </>
          )}
        </CameraGate>
        {children}
      </View>
    </DarkRoom>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onMedia,
  },
  release: { flex: 1, borderRadius: radius.round, backgroundColor: colors.onMedia },
  waiting: { opacity: 0.35 },
  blink: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
