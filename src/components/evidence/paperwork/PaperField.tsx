import { useTranslation } from 'react-i18next';
import { Icon } from '../../primitives/Icon';
import { SelfSavingField, type SelfSavingFieldProps } from '../SelfSavingField';
import type { PaperForm } from './usePaperForm';

/** A field that shows when it no longer holds its pre-filled value, and offers that back. */
export function PaperField({ form, name, ...props }: SelfSavingFieldProps & { form: PaperForm }) {
  const { t } = useTranslation();
  const was = form.prefilled[name] ?? '';
  const edited = was !== '' &&
    form.saved[name] !== was && {
      leading: <Icon name="pencil" size={16} color="warning" />,
      hint: t('evidence.paperwork.edited', { was }),
      action: {
        icon: 'arrow-undo-outline' as const,
        label: t('evidence.paperwork.restore', { was }),
        onPress: () => void form.put(name, was),
      },
    };
  return <SelfSavingField form={form} name={name} {...props} {...edited} />;
}
