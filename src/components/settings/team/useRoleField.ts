import { useTranslation } from 'react-i18next';
import { ROLES } from '../../../../domain/permissions';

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
