import type { Customer } from '../../../domain/customers/customer';
import type { Contact } from '../../../domain/customers/duplicates';
import { formatPhone } from '../../../domain/customers/phone';
import { useTranslation } from '../../context/TranslationProvider';
import { useLikelyDuplicates } from '../../hooks/useLikelyDuplicates';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface DuplicateWarningProps {
  typed: Contact;
  /** The customer being edited, who cannot be swapped for another. */
  ownId: string | undefined;
  onUse: (customer: Customer) => void;
}

/** Only points a likeness out: a household shares a phone, and strangers share a name. */
export function DuplicateWarning({ typed, ownId, onUse }: DuplicateWarningProps) {
  const { t } = useTranslation();
  const duplicates = useLikelyDuplicates(typed, ownId);
  if (duplicates.length === 0) return null;
  return (
    <Notice tone="warning" title={t('customers.duplicate.title')}>
      {duplicates.map(({ customer, likeness }) => (
        <Row key={customer.id} gap="sm">
          <Column fill>
            <Text weight="medium">{customer.name}</Text>
            <Caption color="warning">
              {t(`customers.duplicate.${likeness}`, {
                phone: formatPhone(customer.phone),
                email: customer.email ?? '',
              })}
            </Caption>
          </Column>
          {!ownId && (
            <Button
              variant="quiet"
              size="touch"
              label={t('customers.duplicate.use')}
              aria-label={t('customers.duplicate.useNamed', { name: customer.name })}
              onPress={() => onUse(customer)}
            />
          )}
        </Row>
      ))}
    </Notice>
  );
}
