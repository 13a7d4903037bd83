import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  customerFieldsSchema,
  type Customer,
  type CustomerChanges,
} from '../../../domain/customers/customer';
import { useTranslation } from '../../context/TranslationProvider';
import { useEditor } from '../../hooks/useEditor';
import { customerEdits } from '../../sync/edits/customerEdits';
import { Columns } from '../primitives/Columns';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/fields/FormFields';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { DuplicateWarning } from './DuplicateWarning';

interface CustomerSheetProps {
  /** The one to edit. Without it, the sheet makes a new customer. */
  customer?: Customer;
  /** What a new customer starts with, such as a name that was searched for in vain. */
  start?: CustomerChanges;
  /** Also called with an existing customer whom the user takes in place of a new one. */
  onSaved?: (customer: Customer) => void;
  onClose: () => void;
}

export function CustomerSheet({ customer, start, onSaved, onClose }: CustomerSheetProps) {
  const { t } = useTranslation();
  const editor = useEditor();
  // An edit is made against what the user saw, so that a colleague's newer one is not overwritten.
  const [opened] = useState(customer);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(customerFieldsSchema),
    defaultValues: { name: '', phone: '', email: '', notes: '', ...(opened ?? start) },
  });
  const { isDirty, isSubmitting, errors } = formState;
  const [name, phone, email] = useWatch({ control, name: ['name', 'phone', 'email'] });

  function finish(saved: Customer) {
    onClose();
    onSaved?.(saved);
  }

  const submit = handleSubmit((fields) =>
    (opened
      ? editor.change(customerEdits.edit, opened, fields)
      : editor.create(customerEdits.create, fields)
    ).then(finish, () => setError('root', { message: t('customers.form.notStored') })),
  );
  const save = () => void (isSubmitting || submit());
  const line = { control, autoComplete: 'off', autoCorrect: false, onSubmitEditing: save } as const;

  return (
    <Sheet
      icon={opened ? 'person-outline' : 'person-add-outline'}
      title={t(opened ? 'customers.form.editTitle' : 'customers.newCustomer')}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button fill label={t('common.actions.save')} busy={isSubmitting} onPress={save} />}
    >
      <FormTextField
        {...line}
        name="name"
        label={t('customers.form.name')}
        autoCapitalize="words"
        autoFocus={!opened && !start?.name}
      />
      <Columns shares={[2, 3]}>
        <FormTextField
          {...line}
          name="phone"
          label={t('customers.form.phone')}
          inputMode="tel"
          autoFocus={Boolean(start?.name)}
        />
        <FormTextField
          {...line}
          name="email"
          label={t('customers.form.email')}
          hint={t('customers.form.emailHint')}
          inputMode="email"
          autoCapitalize="none"
        />
      </Columns>
      {(isDirty || !opened) && !isSubmitting && (
        <DuplicateWarning typed={{ name, phone, email }} ownId={opened?.id} onUse={finish} />
      )}
      <FormTextField control={control} name="notes" label={t('customers.form.notes')} multiline />
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
    </Sheet>
  );
}
