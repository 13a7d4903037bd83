import { LANGUAGES, type Language } from '../../../../domain/accounts/user';
import { THEME_CHOICES, usePreferences } from '../../../context/PreferencesProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDraft } from '../../../hooks/useDraft';
import { LANGUAGE_DRAFT_KEY } from '../../../hooks/usePendingLanguage';
import { LANGUAGE_NAMES } from '../../../localization/languages';
import { RadioGroup } from '../../ui/fields/RadioGroup';
import { SectionCard } from '../../ui/SectionCard';

const THEME_ICONS = {
  system: 'contrast-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function AppearanceCard() {
  const { t, language } = useTranslation();
  const { preferences, setPreferences } = usePreferences();
  const languageDraft = useDraft<Language>(LANGUAGE_DRAFT_KEY);
  const { attempt } = useAttempt();

  return (
    <SectionCard icon="color-palette-outline" title={t('settings.profile.appearance')}>
      <RadioGroup
        label={t('settings.profile.theme')}
        options={THEME_CHOICES.map((value) => ({
          value,
          label: t(`settings.profile.themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={preferences.theme}
        onChange={(theme) => attempt(() => setPreferences({ theme }))}
      />
      <RadioGroup
        label={t('settings.profile.language')}
        hint={t('settings.profile.languageHint')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={languageDraft.save}
      />
    </SectionCard>
  );
}
