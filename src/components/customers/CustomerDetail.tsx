import type { Customer } from '../../../domain/customers/customer';
import { formatPhone } from '../../../domain/customers/phone';
import { can } from '../../../domain/permissions';
import { wallClock } from '../../../domain/zones';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useCustomer } from '../../hooks/useCustomers';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEstimates } from '../../hooks/useEstimates';
import { useJobs } from '../../hooks/useJobs';
import { useLayout } from '../../hooks/useLayout';
import { useUser } from '../../hooks/useSession';
import { useTimeZone } from '../../hooks/useTimeZone';
import { NEW_ESTIMATE } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EstimateRow } from '../estimates/EstimateRow';
import { JobCard } from '../jobs/JobCard';
import { Columns } from '../primitives/Columns';
import { Column, Row } from '../primitives/Flex';
import { Screen } from '../primitives/Screen';
import { Caption, Text } from '../primitives/Text';
import { RecordSyncNotice } from '../sync/RecordSyncNotice';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FactStrip } from '../ui/FactStrip';
import { Inset } from '../ui/Inset';
import { ScreenHeader } from '../ui/ScreenHeader';
import { RecordView } from '../ui/states/RecordView';
import { ContactActions } from './ContactActions';
import { CustomerRecords } from './CustomerRecords';
import { CustomerSheet } from './CustomerSheet';

export function CustomerDetail({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { openTab, goBack } = useAppNavigation();
  const mayQuote = can(useUser(), 'editEstimates');
  const record = useCustomer(customerId);
  const estimates = useEstimates({ customerId });
  const jobs = useJobs({ customerId });
  const header = !isWide && (
    <ScreenHeader title={t('customers.picker.label')} onBack={() => goBack('Customers')} />
  );

  return (
    <RecordView record={record} waitingHeader={header}>
      {(customer) => (
        <Screen header={header}>
          <RecordSyncNotice recordId={customerId} />
          <ContactCard customer={customer} />
          <Column gap="xl">
            <Row wrap gap="sm">
              <ContactActions {...customer} />
              {mayQuote && (
                <Button
                  fill
                  icon="add"
                  label={t('customers.detail.newEstimate')}
                  onPress={() =>
                    openTab('EstimateEditor', { estimateId: NEW_ESTIMATE, customerId })
                  }
                />
              )}
            </Row>
            <Columns gap="lg">
              <CustomerRecords
                icon="briefcase-outline"
                title={t('customers.detail.jobs')}
                list={jobs}
                empty={t('customers.detail.noJobs')}
                renderItem={(job) => (
                  <JobCard
                    job={job}
                    hideCustomer
                    onPress={() => openTab('Jobs', { jobId: job.id })}
                  />
                )}
              />
              <CustomerRecords
                icon="calculator-outline"
                title={t('customers.detail.estimates')}
                list={estimates}
                empty={t('customers.detail.noEstimates')}
                renderItem={(estimate) => <EstimateRow estimate={estimate} hideCustomer />}
              />
            </Columns>
          </Column>
        </Screen>
      )}
    </RecordView>
  );
}

function ContactCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const editing = useDisclosure();
  const since = wallClock(customer.createdAt, useTimeZone()).date;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={customer.name} size={56} tone="accent" />
        <Column fill gap="xxs">
          <Text variant="title" heading={2} selectable>
            {customer.name}
          </Text>
          <Caption>{t('customers.detail.since', { date: format.shortDate(since) })}</Caption>
        </Column>
        <Button
          variant="link"
          icon="create-outline"
          iconOnly={isPhone}
          label={t('common.actions.edit')}
          onPress={editing.open}
        />
      </Row>
      <FactStrip
        unbroken
        facts={[
          { label: t('customers.form.phone'), value: formatPhone(customer.phone) },
          {
            label: t('customers.form.email'),
            value: customer.email ?? t('customers.detail.noEmail'),
          },
        ]}
      />
      {customer.notes ? (
        <Inset gap="xxs">
          <Caption>{t('customers.form.notes')}</Caption>
          <Text selectable>{customer.notes}</Text>
        </Inset>
      ) : null}
      {editing.isOpen && <CustomerSheet customer={customer} onClose={editing.close} />}
    </Card>
  );
}
