import { useCallback } from 'react';
import { CustomerDetail } from '../../components/customers/CustomerDetail';
import { CustomerList } from '../../components/customers/CustomerList';
import { SplitView } from '../../components/ui/SplitView';
import { EmptyState } from '../../components/ui/states/EmptyState';
import { useTranslation } from '../../context/TranslationProvider';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function CustomersScreen({ route }: TabScreenProps<'Customers'>) {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const selectedId = route.params?.customerId;
  const openCustomer = useCallback(
    (customerId: string) => openTab('Customers', { customerId }),
    [openTab],
  );
  return (
    <SplitView
      selectedId={selectedId}
      list={<CustomerList selectedId={selectedId} onOpen={openCustomer} />}
      detail={selectedId ? <CustomerDetail key={selectedId} customerId={selectedId} /> : null}
      invitation={
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title={t('customers.invitation.title')}
          message={t('customers.invitation.message')}
        />
      }
    />
  );
}
