import { useTranslation } from '../../context/TranslationProvider';
import { useMail } from '../../hooks/useMail';
import { Caption } from '../primitives/Text';
import { Inset } from '../ui/Inset';
import { SectionCard } from '../ui/SectionCard';
import { MailLine } from './MailLine';

const MOST_SHOWN = 5;

export function UndeliveredMail() {
  const { t } = useTranslation();
  const stuck = useMail();
  if (stuck.length === 0) return null;

  return (
    <SectionCard icon="mail-unread-outline" tone="warning" title={t('mail.undelivered')}>
      <Inset>
        {stuck.slice(0, MOST_SHOWN).map((mail) => (
          <MailLine key={mail.id} mail={mail} />
        ))}
        {stuck.length > MOST_SHOWN && (
          <Caption>{t('common.list.more', { number: stuck.length - MOST_SHOWN })}</Caption>
        )}
      </Inset>
    </SectionCard>
  );
}
