import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../../domain/customers/duplicates';
import { dialable } from '../../../domain/customers/phone';
import { useToast } from '../../context/ToastProvider';
import { Button } from '../ui/Button';

const ICONS = { call: 'call-outline', text: 'chatbubble-outline', email: 'mail-outline' } as const;

/** Call, Text and, given an address, E-mail: buttons for a wrapping row that may hold others. */
export function ContactActions({ name, phone, email }: Contact) {
  const { t } = useTranslation();
  const toast = useToast();
  const button = (way: keyof typeof ICONS, url: string, detail: string) => (
    <Button
      fill
      variant="quiet"
      icon={ICONS[way]}
      iconColor="accent"
      label={t(`common.actions.${way}`)}
      aria-label={t(`customers.contact.${way}`, { name })}
      onPress={() =>
        // A tablet without a SIM has no dialler.
        openURL(url).catch(() =>
          toast.show({ tone: 'warning', message: t('customers.contact.noApp'), detail }),
        )
      }
    />
  );
  return (
    <>
      {button('call', `tel:${dialable(phone)}`, phone)}
      {button('text', `sms:${dialable(phone)}`, phone)}
      {email
        ? button('email', `mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email)
        : null}
    </>
  );
}
