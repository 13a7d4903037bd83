import type { Job } from '../../../../domain/jobs/job';
import { lossesFirst, lossOf } from '../../../../domain/paperwork/evidence';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEvidenceFile } from '../../../hooks/useDocuments';
import { Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { OptionSheet } from '../../ui/overlays/OptionSheet';

export function EvidenceFileButtons({ job }: { job: Job }) {
  const { t } = useTranslation();
  const download = useEvidenceFile(job);
  const chooser = useDisclosure();
  const whole = useAttempt();
  const single = useAttempt();

  return (
    <Row wrap gap="sm">
      <Button
        fill
        variant="outline"
        icon="folder-open-outline"
        label={t('evidence.file.whole')}
        busy={whole.busy}
        onPress={() => whole.attempt(() => download())}
      />
      <Button
        fill
        variant="quiet"
        label={t('evidence.file.oneItem')}
        busy={single.busy}
        onPress={chooser.open}
      />
      {chooser.isOpen && (
        <OptionSheet
          label={t('evidence.file.whichItem')}
          options={lossesFirst(job.items).map((item) => {
            const loss = lossOf(item);
            const caption = [item.room, loss && t(`evidence.losses.${loss}`)]
              .filter(Boolean)
              .join(' · ');
            return { value: item.id, label: t('evidence.item', item), caption };
          })}
          value={null}
          onChange={(itemId) =>
            single.attempt(() => download(job.items.find(({ id }) => id === itemId)))
          }
          onClose={chooser.close}
        />
      )}
    </Row>
  );
}
