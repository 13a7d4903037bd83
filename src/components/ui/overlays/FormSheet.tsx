import type { ReactNode } from 'react';
import { useTranslation } from '../../../context/TranslationProvider';
import type { Submission } from '../../../hooks/useServerForm';
import { Button } from '../Button';
import { FailureNotice } from '../FailureNotice';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'header' | 'footer' | 'dirty'> {
  form: Submission;
  submitLabel?: string;
  destructive?: boolean;
  /** A second button, before the main one. */
  otherAction?: ReactNode;
}

export function FormSheet({
  form,
  submitLabel,
  destructive,
  otherAction,
  ...sheet
}: FormSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      dirty={form.dirty}
      header={<FailureNotice failure={form.failure} />}
      footer={
        <>
          {otherAction}
          <Button
            fill
            variant={destructive ? 'danger' : 'primary'}
            label={submitLabel ?? t('common.actions.save')}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
