import { useState } from 'react';
import { useFormat } from '../context/FormatProvider';
import { useToast } from '../context/ToastProvider';

/** Runs a button's action, and tells in a toast how it went. Resolves to whether it worked. */
export function useAttempt() {
  const toast = useToast();
  const format = useFormat();
  const [busy, setBusy] = useState(false);

  async function attempt(action: () => Promise<unknown>, success?: string): Promise<boolean> {
    setBusy(true);
    try {
      await action();
      if (success) toast.show({ tone: 'success', message: success });
      return true;
    } catch (error) {
      toast.show({ tone: 'danger', message: format.failure(error) });
      return false;
    } finally {
      setBusy(false);
    }
  }

  return { busy, attempt };
}
