import type { MailState } from '../../../domain/mail';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Caption } from '../primitives/Text';

const LOOKS = {
  queued: { name: 'time-outline', color: 'supporting' },
  failing: { name: 'warning-outline', color: 'warning' },
  refused: { name: 'alert-circle-outline', color: 'danger' },
  sent: { name: 'checkmark-circle-outline', color: 'success' },
  dropped: { name: 'remove-circle-outline', color: 'supporting' },
} as const;

interface MailLineProps {
  mail: MailState;
  /** Leaves out the address, for a place that shows it already. */
  brief?: boolean;
}

export function MailLine({ mail: { to, status, queuedAt, sentAt }, brief }: MailLineProps) {
  const { t } = useTranslation();
  const when = useFormat().timestamp(sentAt ?? queuedAt);
  return (
    <Row role="status" gap="xs" align="start">
      <Icon size={16} {...LOOKS[status]} />
      <Caption fill color={LOOKS[status].color}>
        {t(`mail.${brief ? 'brief' : 'to'}.${status}`, { to, when })}
      </Caption>
    </Row>
  );
}
