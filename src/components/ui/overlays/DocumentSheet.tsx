import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { PrintableDocument } from '../../../device/Device';
import { useAttempt } from '../../../hooks/useAttempt';
import { Button } from '../Button';
import { Sheet, type SheetProps } from './Sheet';

interface DocumentSheetProps extends Pick<SheetProps, 'title' | 'caption' | 'onClose'> {
  document: PrintableDocument;
  /** In place of a PDF made on this device. */
  onShare?: () => Promise<void>;
}

/** A document as it prints, with Print and Share under it. */
export function DocumentSheet({ document, onShare, ...sheet }: DocumentSheetProps) {
  const { t } = useTranslation();
  const { DocumentPreview, sharing } = useDevice();
  const printing = useAttempt();
  const sending = useAttempt();
  const footer = (
    <>
      <Button
        fill
        variant="outline"
        icon="print-outline"
        label={t('common.actions.print')}
        busy={printing.busy}
        onPress={() => printing.attempt(() => sharing.print(document))}
      />
      <Button
        fill
        icon="share-outline"
        label={t('common.actions.sharePdf')}
        busy={sending.busy}
        onPress={() => sending.attempt(onShare ?? (() => sharing.sharePdf(document)))}
      />
    </>
  );
  return (
    <Sheet tall wide scroll={false} icon="document-text-outline" footer={footer} {...sheet}>
      <DocumentPreview html={document.html} label={document.name} />
    </Sheet>
  );
}
