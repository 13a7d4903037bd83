import type { Customer } from '../../../domain/customers/customer';
import { formatPhone } from '../../../domain/customers/phone';
import { useTranslation } from '../../context/TranslationProvider';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Bone } from '../ui/states/Skeleton';

interface CustomerRowProps {
  customer: Customer;
  selected?: boolean;
  onPress: () => void;
}

export function CustomerRow({ customer, selected, onPress }: CustomerRowProps) {
  const { t } = useTranslation();
  return (
    <Card padding="md" selected={selected} onPress={onPress}>
      <Row gap="md">
        <Avatar name={customer.name} size={40} tone={selected ? 'accent' : undefined} />
        <Column fill>
          <Text variant="subtitle" numberOfLines={2}>
            {customer.name}
          </Text>
          <Row wrap gap="xs" justify="between">
            <Caption tabular numberOfLines={1}>
              {formatPhone(customer.phone)}
            </Caption>
            <Caption tabular {...(customer.jobCount > 0 && { color: 'text', weight: 'medium' })}>
              {t('customers.jobCount', { count: customer.jobCount })}
            </Caption>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export const CustomerRowBones = () => (
  <Card padding="md">
    <Row gap="md">
      <Bone width={40} height={40} />
      <Column fill gap="sm">
        <Bone width="60%" height={16} />
        <Bone width="45%" height={12} />
      </Column>
    </Row>
  </Card>
);
