import { useTranslation } from '../../../context/TranslationProvider';
import { StandingButton } from '../StandingButton';

interface RemoveEntryButtonProps {
  name: string;
  onRemove: () => Promise<unknown>;
  onDone: () => void;
}

export function RemoveEntryButton({ name, onRemove, onDone }: RemoveEntryButtonProps) {
  const { t } = useTranslation();
  return (
    <StandingButton
      active
      label={t('common.actions.remove')}
      question={{
        title: t('pricing.cubeSheet.removeTitle', { name }),
        message: t('pricing.cubeSheet.removeMessage'),
      }}
      doneMessage={t('estimates.inventory.removed', { name })}
      onChange={onRemove}
      onDone={onDone}
    />
  );
}
