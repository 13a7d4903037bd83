import { estimateDocument, estimateFileName } from '../../../documents/estimate';
import type { Company } from '../../../domain/accounts/company';
import type { Estimate, EstimateFields } from '../../../domain/estimates/estimate';
import { wallClock } from '../../../domain/zones';
import { useTranslation } from '../../context/TranslationProvider';
import { useCustomer } from '../../hooks/useCustomers';
import { useToday } from '../../hooks/useToday';
import { DocumentSheet } from '../ui/overlays/DocumentSheet';

interface PreviewSheetProps {
  /** What has not been sent in this form is dated today. */
  estimate: EstimateFields & Partial<Pick<Estimate, 'customerName' | 'sentAt'>>;
  company: Company;
  onClose: () => void;
}

/** The estimate as the customer gets it. It is made on the device, so it needs no signal. */
export function PreviewSheet({ estimate, company, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const customer = useCustomer(estimate.customerId).data ?? { name: estimate.customerName ?? '' };
  const date = estimate.sentAt ? wallClock(estimate.sentAt, company.timeZone).date : today;
  const sources = { estimate, customer, company, date };
  const document = { name: estimateFileName(sources), html: estimateDocument(sources) };

  return (
    <DocumentSheet title={t('estimates.preview.title')} document={document} onClose={onClose} />
  );
}
