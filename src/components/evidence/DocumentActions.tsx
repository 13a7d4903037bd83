import { signedDocumentOf } from '../../../domain/paperwork/signedDocument';
import { useDevice } from '../../context/DeviceProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { useSignedPaper } from '../../hooks/useDocuments';
import { Row } from '../primitives/Flex';
import { Button } from '../ui/Button';
import type { PhaseProps } from './PhaseProps';

const BUTTON = { fill: true, variant: 'outline', size: 'glove' } as const;

/** Prints or shares a finished phase's signed document, on the spot. */
export function DocumentActions({ job, phase }: PhaseProps) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { layOut, share } = useSignedPaper(job);
  const printing = useAttempt();
  const sending = useAttempt();
  const document = signedDocumentOf(job, phase);
  if (!document) return null;

  return (
    <Row wrap gap="sm">
      <Button
        {...BUTTON}
        icon="print-outline"
        label={t('common.actions.print')}
        busy={printing.busy}
        onPress={() => printing.attempt(async () => sharing.print(await layOut(document)))}
      />
      <Button
        {...BUTTON}
        icon="share-outline"
        label={t('common.actions.sharePdf')}
        busy={sending.busy}
        onPress={() => sending.attempt(() => share(document))}
      />
    </Row>
  );
}
