import { useMemo, useState } from 'react';
import { ID_RETENTION_DAYS, idImageOf, type IdSide } from '../../../domain/paperwork/idImages';
import { nameOnLicence } from '../../../domain/paperwork/licence';
import { shortTextSchema } from '../../../domain/values';
import { useDevice } from '../../context/DeviceProvider';
import { useTranslation } from '../../context/TranslationProvider';
import type { Picture } from '../../device/Device';
import { useLayout } from '../../hooks/useLayout';
import { useRecordFacts, useRecordPicture } from '../../hooks/useRecordFacts';
import { useSelfSavingForm } from '../../hooks/useSelfSavingForm';
import { StillCamera } from '../camera/StillCamera';
import { Columns } from '../primitives/Columns';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Caption } from '../primitives/Text';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { SectionCard } from '../ui/SectionCard';
import { IdSlot } from './id/IdSlot';
import { SelfSavingField } from './SelfSavingField';
import type { StepProps } from '../pickup/StepProps';
import { ScrollArea } from '../primitives/ScrollArea';

export function IdStep({ job, phase }: StepProps) {
  const { t } = useTranslation();
  const { pictures } = useDevice();
  const { isPhone } = useLayout();
  const record = useRecordFacts(job.id, phase);
  const keep = useRecordPicture(job.id, phase);
  const [shooting, setShooting] = useState<IdSide>();
  const [offered, setOffered] = useState<string | null>(null);
  const { idName } = job[phase];
  const form = useSelfSavingForm({
    draftKey: `idName.${job.id}`,
    rules: { idName: shortTextSchema },
    saved: useMemo(() => ({ idName }), [idName]),
    save: ({ idName: name = '' }) => record({ type: 'id_name', name }),
  });

  function offerName(barcode: string | null) {
    const name = barcode && nameOnLicence(barcode);
    if (name) setOffered(name);
  }

  function keepSide(side: IdSide, { uri, release }: Picture) {
    // The name is a convenience: a barcode that is slow or cannot be read must not hold up the photo.
    const reading = Promise.allSettled([
      side === 'back' && pictures.readLicenceBarcode(uri).then(offerName),
    ]);
    const picture = { uri, release: () => void reading.then(release) };
    return keep(picture, (mediaId) => ({ type: 'id_image', side, mediaId }));
  }

  async function shoot(side: IdSide, picture: Picture) {
    if (!(await keepSide(side, picture))) return;
    const next = side === 'front' && !idImageOf(job, 'back') ? 'back' : undefined;
    setShooting((open) => open && next);
  }

  const renderSlot = (side: IdSide) => (
    <IdSlot
      side={side}
      image={idImageOf(job, side)}
      onCamera={() => setShooting(side)}
      onPicture={(picture) => keepSide(side, picture)}
    />
  );

  return (
    <ScrollArea>
      <SectionCard
        icon="id-card-outline"
        title={t('evidence.id.title')}
        caption={t('evidence.id.help')}
      >
        <Columns gap="lg">
          {renderSlot('front')}
          {!isPhone && renderSlot('back')}
        </Columns>
        <SelfSavingField
          form={form}
          name="idName"
          label={t('evidence.id.name')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {idName === '' && !offered && (
          <Row>
            <Chip
              icon="arrow-up"
              label={t('evidence.id.sameName', { name: job.customerName })}
              onPress={() => void form.put('idName', job.customerName)}
            />
          </Row>
        )}
        {offered && offered !== idName && (
          <Notice
            icon="barcode-outline"
            message={t('evidence.id.offer', { name: offered })}
            action={{
              label: t('evidence.id.useName'),
              onPress: () => void form.put('idName', offered),
            }}
          />
        )}
        {/* On a phone the optional back follows the required name, which it would push off screen. */}
        {isPhone && renderSlot('back')}
      </SectionCard>
      <Row gap="sm" align="start">
        <Icon name="lock-closed-outline" size={16} />
        <Caption fill>{t('evidence.id.privacy', { days: ID_RETENTION_DAYS })}</Caption>
      </Row>
      {shooting && (
        <StillCamera
          forCard
          title={t(`evidence.id.${shooting}.title`)}
          caption={t(`evidence.id.${shooting}.aim`)}
          onLicenceBarcode={shooting === 'back' ? offerName : undefined}
          onPicture={(picture) => shoot(shooting, picture)}
          onClose={() => setShooting(undefined)}
        />
      )}
    </ScrollArea>
  );
}
