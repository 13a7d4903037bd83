import { useRef, useState } from 'react';
import type { Media } from '../../../../domain/field/media';
import { useConfirm } from '../../../context/DialogProvider';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useNames } from '../../../hooks/useNames';
import { DarkRoom } from '../../camera/DarkRoom';
import { Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { MediaImage } from '../MediaImage';
import { Zoomable, type ZoomHandle } from './Zoomable';

export interface Slide {
  photo: Media;
  title: string;
}

interface PhotoViewerProps {
  slides: readonly Slide[];
  firstId: string;
  /** Resolves to whether the photo was removed. */
  onRemove?: (photo: Media) => Promise<boolean>;
  onClose: () => void;
}

const TOOL = { variant: 'media', iconOnly: true } as const;

export function PhotoViewer({ slides, firstId, onRemove, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const confirm = useConfirm();
  const zoom = useRef<ZoomHandle>(null);
  const [wanted, setWanted] = useState(() => slides.findIndex(({ photo }) => photo.id === firstId));
  const index = Math.max(0, Math.min(wanted, slides.length - 1));
  const slide = slides[index];
  if (!slide) return null;
  const { photo, title } = slide;

  async function remove() {
    const agreed = await confirm({
      title: t('evidence.viewer.removeQuestion'),
      confirmLabel: t('common.actions.remove'),
      destructive: true,
    });
    if (agreed && (await onRemove?.(photo)) && slides.length === 1) onClose();
  }

  return (
    <DarkRoom
      title={title}
      caption={t('evidence.viewer.takenBy', {
        name: names.person(photo.takenBy),
        time: format.timestamp(photo.createdAt),
      })}
      onClose={onClose}
      tools={
        <>
          <Button
            {...TOOL}
            icon="expand-outline"
            label={t('evidence.viewer.zoom')}
            onPress={() => zoom.current?.toggle()}
          />
          {onRemove && (
            <Button
              {...TOOL}
              icon="trash-outline"
              label={t('evidence.viewer.remove')}
              onPress={remove}
            />
          )}
        </>
      }
      controls={
        slides.length > 1 && (
          <>
            <Button
              {...TOOL}
              icon="chevron-back"
              label={t('evidence.viewer.previous')}
              onPress={() => setWanted((index || slides.length) - 1)}
            />
            <Text color="onMedia" weight="bold" tabular>
              {t('evidence.viewer.position', { number: index + 1, total: slides.length })}
            </Text>
            <Button
              {...TOOL}
              icon="chevron-forward"
              label={t('evidence.viewer.next')}
              onPress={() => setWanted((index + 1) % slides.length)}
            />
          </>
        )
      }
    >
      <Zoomable key={photo.id} ref={zoom} onSwipe={(by) => setWanted(index + by)}>
        <MediaImage media={photo} label={title} color="onMedia" />
      </Zoomable>
    </DarkRoom>
  );
}
