import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Snapshot } from '../../../../domain/paperwork/snapshot';
import { useTranslation } from '../../../context/TranslationProvider';
import type { Picture } from '../../../device/Device';
import type { Point } from '../../../device/geometry';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLayout } from '../../../hooks/useLayout';
import { Column } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { NumberTag } from '../../ui/NumberTag';
import { FullScreen } from '../../ui/overlays/FullScreen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { FullScreenDocument } from './FullScreenDocument';
import { SigningPad } from './SigningPad';
import { SnapshotView } from './SnapshotView';

interface HandOverProps {
  snapshot: Snapshot;
  name: string;
  onSign: (picture: Picture) => Promise<void>;
  onClose: () => void;
}

const PAD_PANE_HEIGHT = 380;

/** What a signer is handed: the document, the consent and the pad, and nothing else of the app. */
export function HandOver({ snapshot, name, onSign, onClose }: HandOverProps) {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const { isPhone } = useLayout();
  const fullScreenDocument = useDisclosure();
  const confirmDiscard = useConfirmDiscard();
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const isSideways = width > height;
  const padBelow = { height: Math.min(PAD_PANE_HEIGHT * fontScale, height * 0.65) };

  async function dismiss() {
    if (strokes.length === 0 || (await confirmDiscard())) onClose();
  }

  return (
    <FullScreen label={snapshot.title} ground="page" onDismiss={dismiss}>
      <Column fill gap="md" padding="md">
        <ScreenHeader
          title={snapshot.title}
          badges={<NumberTag value={snapshot.jobNumber} />}
          caption={t('evidence.signing.readFirst')}
          onClose={dismiss}
        >
          {isPhone && (
            <Button
              variant="quiet"
              iconOnly
              icon="expand-outline"
              label={t('evidence.signing.enlarge')}
              onPress={fullScreenDocument.open}
            />
          )}
        </ScreenHeader>
        {/* One tree for both ways up, so that turning the device keeps the ink. */}
        <Column fill gap="md" style={isSideways && styles.sideways}>
          <Column fill>
            <SnapshotView snapshot={snapshot} />
          </Column>
          <View style={isSideways ? styles.padBeside : padBelow}>
            <SigningPad
              {...{ name, strokes, onSign }}
              consent={snapshot.consent}
              onStrokes={setStrokes}
            />
          </View>
        </Column>
      </Column>
      {fullScreenDocument.isOpen && (
        <FullScreenDocument snapshot={snapshot} onClose={fullScreenDocument.close} />
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row' },
  padBeside: { flex: 1 },
});
