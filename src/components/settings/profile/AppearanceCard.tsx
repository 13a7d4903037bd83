import { useTranslation } from 'react-i18next';
import { THEME_CHOICES, usePreferences } from '../../../context/PreferencesProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { RadioGroup } from '../../ui/fields/RadioGroup';
import { SectionCard } from '../../ui/SectionCard';

const THEME_ICONS = {
  system: 'contrast-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function AppearanceCard() {
  const { t } = useTranslation();
  const { preferences, setPreferences } = usePreferences();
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
    </SectionCard>
  );
}
