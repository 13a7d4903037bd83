import { useState } from 'react';
import type { Media } from '../../../../domain/field/media';
import { Row } from '../../primitives/Flex';
import { AddPhotoTile, PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGridProps {
  /** What the photos show. */
  title: string;
  photos: readonly Media[];
  onAdd?: () => void;
  onRemove?: (photo: Media) => Promise<boolean>;
}

export function PhotoGrid({ title, photos, onAdd, onRemove }: PhotoGridProps) {
  const [openId, setOpenId] = useState<string>();
  return (
    <Row wrap gap="sm" align="stretch">
      {photos.map((photo) => (
        <PhotoTile key={photo.id} photo={photo} onPress={() => setOpenId(photo.id)} />
      ))}
      {onAdd && <AddPhotoTile onPress={onAdd} />}
      {openId && (
        <PhotoViewer
          slides={photos.map((photo) => ({ photo, title }))}
          firstId={openId}
          onRemove={onRemove}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
}
