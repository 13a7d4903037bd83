import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/TranslationProvider';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { FullScreen } from '../ui/overlays/FullScreen';

interface DarkRoomProps extends PropsWithChildren {
  title: string;
  caption: string;
  /** Buttons at the top right. */
  tools?: ReactNode;
  /** A row under the picture. */
  controls: ReactNode;
  onClose: () => void;
}

/** The dark full screen that the camera and the photo viewer share. */
export function DarkRoom({ title, caption, tools, controls, onClose, children }: DarkRoomProps) {
  const { t } = useTranslation();
  return (
    <FullScreen label={title} ground="media" onDismiss={onClose}>
      <StatusBar style="light" />
      <Row gap="md" padding="md">
        <Button
          variant="media"
          iconOnly
          icon="close"
          label={t('common.actions.close')}
          onPress={onClose}
        />
        <Column fill>
          <Text variant="subtitle" color="onMedia" heading={1} numberOfLines={1}>
            {title}
          </Text>
          <Caption color="onMedia" numberOfLines={2} aria-live="polite">
            {caption}
          </Caption>
        </Column>
        {tools}
      </Row>
      <View style={{ flex: 1, overflow: 'hidden' }}>{children}</View>
      <Row gap="lg" padding="md" justify="center">
        {controls}
      </Row>
    </FullScreen>
  );
}
