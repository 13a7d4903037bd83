import { useEffect, useEffectEvent, useState } from 'react';
import type { Language } from '../../../../domain/accounts/user';
import { useAccount } from '../../../hooks/useAccount';
import { useDraft } from '../../../hooks/useDraft';
import { LANGUAGE_DRAFT_KEY, usePendingLanguage } from '../../../hooks/usePendingLanguage';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { ifPossible } from '../../../sync/failure';
import { oneAtATime } from '../../../sync/storage/oneAtATime';

/** Sends the pending language to the account. A failed request is retried on reconnection. */
export function LanguageSync() {
  const { changeProfile } = useAccount();
  const { online } = useSyncStatus();
  const pendingLanguage = usePendingLanguage();
  const draft = useDraft<Language>(LANGUAGE_DRAFT_KEY);
  const [runSerially] = useState(oneAtATime);

  const sendLanguage = useEffectEvent((language: Language) =>
    runSerially(async () => {
      await changeProfile({ language });
      if (draft.read() === language) await draft.clear();
    }),
  );

  useEffect(() => {
    if (online && pendingLanguage) void ifPossible(sendLanguage(pendingLanguage));
  }, [online, pendingLanguage]);
  return null;
}
