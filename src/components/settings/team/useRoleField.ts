import { ROLES } from '../../../../domain/permissions';
import { useTranslation } from '../../../context/TranslationProvider';

export function useRoleField() {
  const { t } = useTranslation();
  return {
    label: t('settings.team.role'),
    options: ROLES.map((value) => ({
      value,
      label: t(`common.roles.${value}`),
      caption: t(`settings.team.roles.${value}`),
    })),
  };
}
