import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../context/TranslationProvider';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { Icon } from '../primitives/Icon';
import { ScrollArea } from '../primitives/ScrollArea';
import { Text } from '../primitives/Text';
import { Button } from '../ui/Button';

interface CameraGateProps {
  /** What can be done without the camera. */
  instead: string;
  children: (onFailure: () => void) => ReactNode;
}

/** Asks for the camera and shows it, or explains on the camera's dark ground why it cannot. */
export function CameraGate({ instead, children }: CameraGateProps) {
  const { t } = useTranslation();
  const { access, ask, openSettings } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  const askFirst = useEffectEvent(ask);
  useEffect(() => {
    if (access === 'undetermined') void askFirst();
  }, [access]);

  if (access === null || access === 'undetermined') return null;
  if (access === 'granted' && !hasFailed) return children(() => setHasFailed(true));

  const trouble = access === 'granted' ? 'failed' : access;
  const inSettings = trouble === 'denied' && openSettings;
  return (
    <ScrollArea width="dialog" contentContainerStyle={styles.explanation}>
      <Icon name="videocam-off-outline" size={40} color="onMedia" />
      <Text variant="subtitle" color="onMedia" align="center" heading={2}>
        {t(`evidence.camera.${trouble}.title`)}
      </Text>
      <Text color="onMedia" align="center">
        {t(inSettings ? 'evidence.camera.allowInSettings' : `evidence.camera.${trouble}.help`)}{' '}
        {instead}
      </Text>
      <Button
        variant="media"
        label={t(inSettings ? 'evidence.camera.openSettings' : 'common.actions.retry')}
        onPress={inSettings || (() => void ask().then(() => setHasFailed(false)))}
      />
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', justifyContent: 'center' },
});
