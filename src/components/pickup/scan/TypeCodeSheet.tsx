import { useState } from 'react';
import { MAX_LABEL_LENGTH } from '../../../../domain/field/entry';
import { useTranslation } from '../../../context/TranslationProvider';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Sheet } from '../../ui/overlays/Sheet';

interface TypeCodeSheetProps {
  onCode: (typed: string) => void;
  onClose: () => void;
}

/** For a label that is torn, wrapped or out of reach. */
export function TypeCodeSheet({ onCode, onClose }: TypeCodeSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [hasLetters, setHasLetters] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const isBlank = typed.trim() === '';

  function submit() {
    if (isBlank) return setWasTried(true);
    onCode(typed);
    onClose();
  }

  return (
    <Sheet
      icon="keypad-outline"
      title={t('pickup.scan.typeCode')}
      onClose={onClose}
      footer={<Button fill size="glove" label={t('pickup.type.submit')} onPress={submit} />}
    >
      <TextField
        // A phone changes its keypad only for a field that is focused anew.
        key={String(hasLetters)}
        autoFocus
        label={t('pickup.type.label')}
        hint={t('pickup.type.hint')}
        error={wasTried && isBlank ? t('problems.required') : undefined}
        inputMode={hasLetters ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_LABEL_LENGTH}
        action={{
          icon: hasLetters ? 'keypad-outline' : 'text-outline',
          label: t(hasLetters ? 'pickup.type.digits' : 'pickup.type.letters'),
          onPress: () => setHasLetters(!hasLetters),
        }}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
