import { LANGUAGES } from '../../../domain/accounts/user';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';
import { LANGUAGE_NAMES } from '../../localization/languages';
import { Button } from '../ui/Button';

/** Offers the other language. There is no account yet, so the device stores the choice. */
export function LanguageSwitch() {
  const { language: activeLanguage } = useTranslation();
  const { setPreferences } = usePreferences();
  const { attempt } = useAttempt();
  const language = LANGUAGES.find((candidate) => candidate !== activeLanguage) ?? 'en';

  return (
    <Button
      variant="plain"
      icon="globe-outline"
      label={LANGUAGE_NAMES[language]}
      onPress={() => attempt(() => setPreferences({ language }))}
    />
  );
}
