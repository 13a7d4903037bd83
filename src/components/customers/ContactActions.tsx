import type { Contact } from '../../../domain/customers/duplicates';
import { useTranslation } from '../../context/TranslationProvider';
import { useContact } from '../../hooks/useContact';
import { Button } from '../ui/Button';

const ICONS = { call: 'call-outline', text: 'chatbubble-outline', email: 'mail-outline' } as const;

/** Call, Text and, given an address, E-mail: buttons for a wrapping row that may hold others. */
export function ContactActions({ name, phone, email }: Contact) {
  const { t } = useTranslation();
  const contact = useContact();
  const button = (way: keyof typeof ICONS, address: string) => (
    <Button
      fill
      variant="quiet"
      icon={ICONS[way]}
      iconColor="accent"
      label={t(`common.actions.${way}`)}
      aria-label={t(`customers.contact.${way}`, { name })}
      onPress={() => contact[way](address)}
    />
  );
  return (
    <>
      {button('call', phone)}
      {button('text', phone)}
      {email ? button('email', email) : null}
    </>
  );
}
