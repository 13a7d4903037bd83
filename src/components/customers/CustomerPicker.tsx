import { useState } from 'react';
import { fieldsFromSearch, type Customer } from '../../../domain/customers/customer';
import { formatPhone } from '../../../domain/customers/phone';
import { useTranslation } from '../../context/TranslationProvider';
import { useCustomer, useCustomers } from '../../hooks/useCustomers';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOnceAnswered } from '../../hooks/useOnceAnswered';
import { Button } from '../ui/Button';
import { PickerField, type PickerFieldProps } from '../ui/fields/PickerField';
import { SearchField } from '../ui/fields/SearchField';
import { Sheet } from '../ui/overlays/Sheet';
import { EmptyState } from '../ui/states/EmptyState';
import { PagedList } from '../ui/states/PagedList';
import { CustomerRow, CustomerRowBones } from './CustomerRow';
import { CustomerSheet } from './CustomerSheet';

interface CustomerPickerProps extends Pick<
  PickerFieldProps,
  'ref' | 'error' | 'disabled' | 'style'
> {
  /** The customer's id, or empty. */
  value: string | undefined;
  onChange: (customerId: string) => void;
}

/** A form field that finds a customer, or makes one without leaving the form. */
export function CustomerPicker({ value, onChange, ...field }: CustomerPickerProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { data: chosen, loading } = useCustomer(value);
  function pick({ id }: Customer) {
    sheet.close();
    onChange(id);
  }
  return (
    <>
      <PickerField
        {...field}
        icon="person-outline"
        label={t('customers.picker.label')}
        placeholder={t(loading ? 'common.states.loading' : 'customers.picker.placeholder')}
        text={chosen?.name}
        caption={chosen && formatPhone(chosen.phone)}
        onPress={sheet.open}
      />
      {sheet.isOpen && <CustomerChoices chosenId={value} onPick={pick} onClose={sheet.close} />}
    </>
  );
}

interface CustomerChoicesProps {
  chosenId: string | undefined;
  onPick: (customer: Customer) => void;
  onClose: () => void;
}

function CustomerChoices({ chosenId, onPick, onClose }: CustomerChoicesProps) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const customers = useCustomers({ q });
  const adding = useDisclosure();
  const typed = q.trim();
  const [first] = customers.items;
  const takeFirst = useOnceAnswered(
    customers,
    () => typed && (first ? onPick(first) : adding.open()),
  );
  return (
    <Sheet
      tall
      scroll={false}
      icon="people-outline"
      title={t('customers.picker.placeholder')}
      onClose={onClose}
      header={
        <>
          <SearchField
            autoFocus
            label={t('customers.search')}
            value={q}
            onChangeText={setQ}
            onSubmitEditing={takeFirst}
          />
          <Button
            variant="quiet"
            icon="person-add-outline"
            color="accent"
            label={typed ? t('customers.picker.addNamed', { typed }) : t('customers.newCustomer')}
            onPress={adding.open}
          />
        </>
      }
    >
      <PagedList
        list={customers}
        resetKey={q}
        gap="sm"
        Bones={CustomerRowBones}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            selected={customer.id === chosenId}
            onPress={() => onPick(customer)}
          />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            tone="neutral"
            title={t(typed ? 'customers.noMatches.title' : 'customers.empty.title')}
          />
        }
      />
      {adding.isOpen && (
        <CustomerSheet start={fieldsFromSearch(q)} onSaved={onPick} onClose={adding.close} />
      )}
    </Sheet>
  );
}
