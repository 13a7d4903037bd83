import { useState } from 'react';
import type { Media } from '../../../../domain/field/media';
import { useTranslation } from '../../../context/TranslationProvider';
import { Caption } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { MediaImage } from '../MediaImage';

/** Shown at once while it is fresh on this device. Fetching it back is logged, so that is asked for. */
export function IdImage({ image, label }: { image: Media; label: string }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(!image.uploaded);
  if (isShown) return <MediaImage media={image} label={label} />;
  return (
    <>
      <IconTile round icon="shield-checkmark-outline" tone="success" size={48} />
      <Caption align="center">{t('evidence.id.stored')}</Caption>
      <Button variant="link" label={t('evidence.id.show')} onPress={() => setIsShown(true)} />
    </>
  );
}
