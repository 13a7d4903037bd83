import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { fieldsFromSearch } from '../../../domain/customers/customer';
import type { Customer } from '../../../domain/customers/customer';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { useCustomers } from '../../hooks/useCustomers';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOnceAnswered } from '../../hooks/useOnceAnswered';
import { ImportSheet } from '../customerImport/ImportSheet';
import { ExportButton } from '../exports/ExportButton';
import { Row } from '../primitives/Flex';
import { Screen } from '../primitives/Screen';
import { Caption } from '../primitives/Text';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/fields/SearchField';
import { ScreenHeader } from '../ui/ScreenHeader';
import { EmptyState } from '../ui/states/EmptyState';
import { PagedList } from '../ui/states/PagedList';
import { CustomerRow, CustomerRowBones } from './CustomerRow';
import { CustomerSheet } from './CustomerSheet';

interface CustomerListProps {
  selectedId: string | undefined;
  onOpen: (customerId: string) => void;
}

export function CustomerList({ selectedId, onOpen }: CustomerListProps) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const customers = useCustomers({ q });
  const adding = useDisclosure();
  const importing = useDisclosure();
  const { items, hasMore } = customers;
  const openFirst = useOnceAnswered(customers, () => q.trim() && items[0] && onOpen(items[0].id));
  const nobody = q.trim() ? 'noMatches' : 'empty';

  return (
    <Screen
      scroll={false}
      header={
        <>
          <ScreenHeader icon="people-outline" title={t('navigation.routes.Customers')}>
            <Button icon="add" label={t('common.actions.new')} onPress={adding.open} />
          </ScreenHeader>
          <SearchField
            label={t('customers.search')}
            value={q}
            busy={customers.provisional}
            onChangeText={setQ}
            onSubmitEditing={openFirst}
          />
          <Row style={styles.tools}>
            <Caption fill tabular>
              {items.length > 0 &&
                t(hasMore ? 'customers.countAtLeast' : 'customers.count', { count: items.length })}
            </Caption>
            <Button
              variant="link"
              label={t('customers.import')}
              icon="push-outline"
              aria-label={t('customerImport.title')}
              onPress={importing.open}
            />
            <ExportButton variant="link" source="customers" filter={{ q }} />
          </Row>
        </>
      }
    >
      <PagedList
        list={customers}
        resetKey={q}
        gap="sm"
        Bones={CustomerRowBones}
        renderItem={(customer) => (
          <CustomerListRow
            customer={customer}
            selected={customer.id === selectedId}
            onOpen={onOpen}
          />
        )}
        empty={
          <EmptyState
            icon={nobody === 'empty' ? 'people-outline' : 'search-outline'}
            title={t(`customers.${nobody}.title`)}
            message={t(`customers.${nobody}.message`)}
            action={{ icon: 'add', label: t('customers.newCustomer'), onPress: adding.open }}
          />
        }
      />
      {adding.isOpen && (
        <CustomerSheet
          start={items.length === 0 ? fieldsFromSearch(q) : undefined}
          onSaved={({ id }) => {
            setQ('');
            onOpen(id);
          }}
          onClose={adding.close}
        />
      )}
      {importing.isOpen && <ImportSheet onClose={importing.close} />}
    </Screen>
  );
}

interface CustomerListRowProps extends Pick<CustomerListProps, 'onOpen'> {
  customer: Customer;
  selected: boolean;
}

const CustomerListRow = memo(function CustomerListRow({ onOpen, ...row }: CustomerListRowProps) {
  return <CustomerRow {...row} onPress={() => onOpen(row.customer.id)} />;
});

// The links keep their full targets without pushing the list down.
const styles = StyleSheet.create({ tools: { marginVertical: -space.sm, marginRight: -space.sm } });
