import { useTranslation } from 'react-i18next';
import { estimateDocument, estimateFileName } from '../../../documents/estimate';
import type { Company } from '../../../domain/accounts/company';
import type { Estimate, EstimateFields } from '../../../domain/estimates/estimate';
import { wallClock } from '../../../domain/zones';
import { useDevice } from '../../context/DeviceProvider';
import { useToast } from '../../context/ToastProvider';
import { useCustomer } from '../../hooks/useCustomers';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/overlays/Sheet';

interface PreviewSheetProps {
  /** What has not been sent in this form is dated today. */
  estimate: EstimateFields & Partial<Pick<Estimate, 'customerName' | 'sentAt'>>;
  company: Company;
  onClose: () => void;
}

/** The estimate as the customer gets it. It is made on the device, so it needs no signal. */
export function PreviewSheet({ estimate, company, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  const { DocumentPreview, sharing } = useDevice();
  const toast = useToast();
  const today = useToday();
  const customer = useCustomer(estimate.customerId).data ?? { name: estimate.customerName ?? '' };
  const date = estimate.sentAt ? wallClock(estimate.sentAt, company.timeZone).date : today;
  const sources = { estimate, customer, company, date };
  const document = { name: estimateFileName(sources), html: estimateDocument(sources) };
  const failed = () => toast.show({ tone: 'danger', message: t('estimates.preview.failed') });

  return (
    <Sheet
      tall
      wide
      scroll={false}
      icon="document-text-outline"
      title={t('estimates.preview.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            variant="outline"
            icon="print-outline"
            label={t('common.actions.print')}
            onPress={() => sharing.print(document).catch(failed)}
          />
          <Button
            fill
            icon="share-outline"
            label={t('estimates.preview.share')}
            onPress={() => sharing.sharePdf(document).catch(failed)}
          />
        </>
      }
    >
      <DocumentPreview html={document.html} label={t('estimates.preview.document')} />
    </Sheet>
  );
}
