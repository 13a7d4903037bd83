import { useState } from 'react';
import { useTranslation } from '../../context/TranslationProvider';
import type { EditInput } from '../../sync/edits/define';
import { compare, without, type FieldName } from '../../sync/edits/fields';
import type { Outbox } from '../../sync/outbox/Outbox';
import type { QueuedEdit } from '../../sync/outbox/write';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { RowGroup } from '../ui/RowGroup';
import { ContestedField } from './ContestedField';
import { useSettle } from './useSettle';
import { useSyncWords } from './useSyncWords';
import { ValueRow } from './ValueRow';

interface ConflictSheetProps {
  outbox: Outbox;
  edit: QueuedEdit;
  /** The newer record that the edit met. */
  current: EditInput;
  onClose: () => void;
}

export function ConflictSheet({ outbox, edit, current, onClose }: ConflictSheetProps) {
  const { t } = useTranslation();
  const words = useSyncWords();
  const { settle, discard } = useSettle();
  const [conceded, setConceded] = useState<FieldName[]>([]);
  const { contested, onlyMine, onlyTheirs } = compare(edit, current);
  const changedByBoth = contested.filter(({ bothChanged }) => bothChanged);
  const changedByUser = contested.filter(({ bothChanged }) => !bothChanged);

  const renderChoice = ({ field, bothChanged }: (typeof contested)[number]) => (
    <ContestedField
      key={field}
      field={field}
      bothChanged={bothChanged}
      label={words.label(edit, field)}
      theirs={current[field]}
      yours={edit.input[field]}
      kept={conceded.includes(field) ? 'theirs' : 'yours'}
      onKeep={(side) => {
        const others = conceded.filter((each) => each !== field);
        setConceded(side === 'theirs' ? [...others, field] : others);
      }}
    />
  );

  return (
    <Sheet
      icon="git-compare-outline"
      title={t('sync.conflict.title')}
      caption={words.title(edit.title)}
      onClose={onClose}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={t('sync.conflict.keepTheirs')}
            onPress={() => discard(() => outbox.discard(edit.id))}
          />
          <Button
            fill
            icon="checkmark"
            label={t('sync.conflict.reapply')}
            onPress={() => settle(() => outbox.retry(edit.id, without(edit.input, conceded)))}
          />
        </>
      }
    >
      <Column gap="xxs">
        <Text weight="medium">{words.what(edit)}</Text>
        <Text color="supporting">
          {t(changedByBoth.length > 0 ? 'sync.conflict.choose' : 'sync.conflict.noClash')}
        </Text>
      </Column>
      {changedByBoth.map(renderChoice)}
      <ValueList
        title={t('sync.conflict.alsoTheirs')}
        edit={edit}
        fields={onlyTheirs}
        values={current}
        previousValues={edit.seen}
      />
      {changedByUser.map(renderChoice)}
      <ValueList
        title={t('sync.conflict.alsoYours')}
        edit={edit}
        fields={onlyMine}
        values={edit.input}
      />
    </Sheet>
  );
}

interface ValueListProps {
  title: string;
  edit: QueuedEdit;
  fields: FieldName[];
  values: EditInput;
  previousValues?: EditInput;
}

function ValueList({ title, edit, fields, values, previousValues }: ValueListProps) {
  const words = useSyncWords();
  if (fields.length === 0) return null;
  return (
    <Column gap="xs">
      <Text weight="bold">{title}</Text>
      <RowGroup>
        {fields.map((field) => (
          <ValueRow
            key={field}
            field={field}
            label={words.label(edit, field)}
            value={values[field]}
            was={previousValues?.[field]}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
