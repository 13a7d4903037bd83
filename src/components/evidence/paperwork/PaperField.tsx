import { useTranslation } from '../../../context/TranslationProvider';
import { useLayout } from '../../../hooks/useLayout';
import { Icon } from '../../primitives/Icon';
import { SelfSavingField, type SelfSavingFieldProps } from '../SelfSavingField';
import type { PaperForm } from './usePaperForm';

const PHONE_LINE_LENGTH = 32;
const WRAPPING_INPUT = { multiline: true, submitBehavior: 'blurAndSubmit' } as const;

/** A field that shows when it no longer holds its pre-filled value, and offers that back. */
export function PaperField({ form, name, ...props }: SelfSavingFieldProps & { form: PaperForm }) {
  const { t } = useTranslation();
  const was = form.prefilled[name] ?? '';
  const { isPhone } = useLayout();
  const wraps = isPhone && was.length > PHONE_LINE_LENGTH;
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
  return (
    <SelfSavingField
      form={form}
      name={name}
      {...(wraps && WRAPPING_INPUT)}
      {...props}
      {...edited}
    />
  );
}
