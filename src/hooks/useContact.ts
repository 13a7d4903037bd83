import { openURL } from 'expo-linking';
import { dialable } from '../../domain/customers/phone';
import { useToast } from '../context/ToastProvider';
import { useTranslation } from '../context/TranslationProvider';

/** Hands a phone number or an address to the device's own app for it. */
export function useContact() {
  const { t } = useTranslation();
  const toast = useToast();
  const open = (url: string, detail: string) =>
    // A tablet without a SIM has no dialler.
    openURL(url).catch(() =>
      toast.show({ tone: 'warning', message: t('customers.contact.noApp'), detail }),
    );
  return {
    call: (phone: string) => open(`tel:${dialable(phone)}`, phone),
    text: (phone: string) => open(`sms:${dialable(phone)}`, phone),
    email: (address: string) =>
      open(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`, address),
  };
}
