import { formatPhone } from '../../../../domain/customers/phone';
import type { Job } from '../../../../domain/jobs/job';
import { can } from '../../../../domain/permissions';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useCustomer } from '../../../hooks/useCustomers';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUser } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { CustomerSheet } from '../../customers/CustomerSheet';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';

/** Leads to the customer and the estimate, for the roles that may open them. */
export function CustomerCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { openTab } = useAppNavigation();
  const user = useUser();
  const mayEdit = can(user, 'editCustomers');
  const customer = useCustomer(mayEdit ? job.customerId : null).data;
  const sheet = useDisclosure();
  if (!mayEdit) return null;

  return (
    <SectionCard
      icon="person-outline"
      title={t('jobs.detail.customer')}
      action={customer && { label: t('jobs.detail.editContact'), onPress: sheet.open }}
    >
      <RowGroup>
        <ListRow
          icon="person-circle-outline"
          title={customer?.name ?? job.customerName}
          caption={customer?.notes || formatPhone(customer?.phone ?? job.customerPhone)}
          onPress={() => openTab('Customers', { customerId: job.customerId })}
        />
        {can(user, 'readEstimates') && (
          <ListRow
            icon="calculator-outline"
            title={t('jobs.detail.acceptedEstimate')}
            caption={`${format.money(job.quote.total)} · ${format.hours(job.quote.hours)}`}
            onPress={() => openTab('EstimateEditor', { estimateId: job.estimateId })}
          />
        )}
      </RowGroup>
      {sheet.isOpen && customer && <CustomerSheet customer={customer} onClose={sheet.close} />}
    </SectionCard>
  );
}
