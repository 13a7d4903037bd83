import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { estimateSendingSchema, type EstimateFields } from '../../../../domain/estimates/estimate';
import { priceOf } from '../../../../domain/estimates/price';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { useCustomer } from '../../../hooks/useCustomers';
import { useEditor } from '../../../hooks/useEditor';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { customerEdits } from '../../../sync/edits/customerEdits';
import { Button } from '../../ui/Button';
import { FactStrip } from '../../ui/FactStrip';
import { FormCheckbox, FormTextField } from '../../ui/fields/FormFields';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/overlays/Sheet';

const addressedSchema = estimateSendingSchema
  .pick({ emailTo: true })
  .required()
  .extend({ remember: z.boolean() });

interface SendSheetProps {
  estimate: EstimateFields;
  busy: boolean;
  /** With no address, the customer got it some other way. */
  onSend: (emailTo?: string) => void;
  onClose: () => void;
}

export function SendSheet({ estimate, busy, onSend, onClose }: SendSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useEditor();
  const { attempt } = useAttempt();
  const { online } = useSyncStatus();
  const customer = useCustomer(estimate.customerId).data;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(addressedSchema),
    defaultValues: { emailTo: customer?.email ?? '', remember: true },
  });
  const lacksAddress = customer !== undefined && !customer.email;
  const submit = handleSubmit(({ emailTo: email, remember }) => {
    if (lacksAddress && remember)
      void attempt(() => editor.change(customerEdits.edit, customer, { email }));
    onSend(email);
  });
  const sendByMail = () => void (busy || submit());

  return (
    <Sheet
      icon="paper-plane-outline"
      title={t('estimates.send.title')}
      caption={customer?.name}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={t('estimates.send.markOnly')}
            disabled={busy}
            onPress={onSend}
          />
          <Button
            fill
            icon="mail-outline"
            label={t('estimates.send.byMail')}
            busy={busy}
            onPress={sendByMail}
          />
        </>
      }
    >
      <FactStrip
        facts={[
          { label: t('estimates.move.date'), value: format.fullDate(estimate.moveDate) },
          { label: t('estimates.price.total'), value: format.money(priceOf(estimate).total) },
        ]}
      />
      {estimate.lines.length === 0 && (
        <Notice tone="warning" message={t('estimates.send.noItems')} />
      )}
      <FormTextField
        control={control}
        name="emailTo"
        icon="mail-outline"
        label={t('estimates.send.to')}
        hint={t(online ? 'estimates.send.hint' : 'estimates.send.offlineHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={sendByMail}
      />
      {lacksAddress && (
        <FormCheckbox control={control} name="remember" label={t('estimates.send.remember')} />
      )}
    </Sheet>
  );
}
