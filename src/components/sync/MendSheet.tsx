import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { fieldsIn, without, type FieldName } from '../../sync/edits/fields';
import { isPatch, kindOf } from '../../sync/edits/kindOf';
import type { Failure } from '../../sync/failure';
import type { Outbox } from '../../sync/outbox/Outbox';
import type { QueuedEdit } from '../../sync/outbox/write';
import { Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/fields/ChoiceRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlays/Sheet';
import { MendField } from './MendField';
import { useSettle } from './useSettle';
import { useSyncWords } from './useSyncWords';

interface MendSheetProps {
  outbox: Outbox;
  edit: QueuedEdit;
  refusal: Failure;
  onClose: () => void;
}

/** A refused edit: change a value or leave it out, then send the edit again. */
export function MendSheet({ outbox, edit, refusal, onClose }: MendSheetProps) {
  const { t } = useTranslation();
  const words = useSyncWords();
  const { settle, discard } = useSettle();
  const [input, setInput] = useState(edit.input);
  const [leftOut, setLeftOut] = useState<FieldName[]>([]);
  const fields = fieldsIn(input);
  const isDivisible = fields.length > 1 && isPatch(kindOf(edit.subject, edit.kind));

  return (
    <Sheet
      icon="construct-outline"
      title={t('sync.refusal.title')}
      caption={words.title(edit.title)}
      dirty={input !== edit.input}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={t('sync.refusal.discard')}
            onPress={() => discard(() => outbox.discard(edit.id), outbox.builtOn(edit).length)}
          />
          <Button
            fill
            icon="paper-plane-outline"
            label={t('sync.refusal.sendAgain')}
            disabled={isDivisible && leftOut.length === fields.length}
            onPress={() => settle(() => outbox.retry(edit.id, without(input, leftOut)))}
          />
        </>
      }
    >
      <Notice tone="danger" title={words.what(edit)} message={words.why(refusal)} />
      {isDivisible && <Text color="supporting">{t('sync.refusal.how')}</Text>}
      {fields.map((field) => (
        <Card key={field} gap="sm" padding="md">
          {isDivisible && (
            <Checkbox
              label={words.label(edit, field)}
              aria-label={t('sync.refusal.include', { field: words.label(edit, field) })}
              value={!leftOut.includes(field)}
              onChange={(on) =>
                setLeftOut(on ? leftOut.filter((each) => each !== field) : [...leftOut, field])
              }
              style={styles.include}
            />
          )}
          {!leftOut.includes(field) && (
            <MendField
              field={field}
              label={words.label(edit, field)}
              hideLabel={isDivisible}
              value={input[field]}
              error={input[field] === edit.input[field] ? refusal.fields?.[field] : undefined}
              onChange={(value) => setInput({ ...input, [field]: value })}
            />
          )}
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  include: { paddingHorizontal: 0, marginVertical: -space.sm },
});
