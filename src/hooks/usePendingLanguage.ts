import { createStore, useStore } from 'zustand';
import { LANGUAGES, type Language } from '../../domain/accounts/user';
import { useSessionContext } from '../context/SessionProvider';

export const LANGUAGE_DRAFT_KEY = 'language';

const EMPTY_DRAFTS = createStore<Record<string, unknown>>(() => ({}));

/** The language that the user chose on this device, until the server has stored it. */
export function usePendingLanguage(): Language | undefined {
  const { drafts } = useSessionContext();
  return useStore(drafts?.store ?? EMPTY_DRAFTS, (values) =>
    LANGUAGES.find((language) => language === values[LANGUAGE_DRAFT_KEY]),
  );
}
