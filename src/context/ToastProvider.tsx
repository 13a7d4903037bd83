import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import type { Tone } from '../constants/palette';
import { useProvided } from './useProvided';

export interface Toast {
  message: string;
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

interface Toaster {
  show(toast: Toast): void;
  dismiss(): void;
}

const GLANCE_MS = 4_000;
const READ_AND_ACT_MS = 8_000;

const ToasterContext = createContext<Toaster | null>(null);
const ShownToastContext = createContext<Toast | null>(null);

/** One toast at a time: a newer one takes the place of the last. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const toaster = useMemo<Toaster>(() => ({ show: setToast, dismiss: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) return;
    const needsTime = toast.action || toast.tone === 'danger';
    const timer = setTimeout(toaster.dismiss, needsTime ? READ_AND_ACT_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast, toaster]);

  return (
    <ToasterContext value={toaster}>
      <ShownToastContext value={toast}>{children}</ShownToastContext>
    </ToasterContext>
  );
}

export const useToast = () => useProvided(ToasterContext, 'ToastProvider');
export const useShownToast = () => use(ShownToastContext);
