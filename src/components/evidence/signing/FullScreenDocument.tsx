import type { Snapshot } from '../../../../domain/paperwork/snapshot';
import { useTranslation } from '../../../context/TranslationProvider';
import { Column } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { FullScreen } from '../../ui/overlays/FullScreen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SnapshotView } from './SnapshotView';

interface FullScreenDocumentProps {
  snapshot: Snapshot;
  onClose: () => void;
}

/** For a phone, where the signature pad leaves the document only a few lines. */
export function FullScreenDocument({ snapshot, onClose }: FullScreenDocumentProps) {
  const { t } = useTranslation();
  return (
    <FullScreen label={snapshot.title} ground="page" onDismiss={onClose}>
      <Column fill gap="md" padding="md">
        <ScreenHeader title={snapshot.title} onBack={onClose} />
        <Column fill>
          <SnapshotView snapshot={snapshot} />
        </Column>
        <Button
          size="glove"
          icon="create-outline"
          label={t('evidence.signing.backToPad')}
          onPress={onClose}
        />
      </Column>
    </FullScreen>
  );
}
