import { PACKING_CODES } from '../../../domain/field/condition';
import { handlingOf } from '../../../domain/field/work';
import type { Item } from '../../../domain/jobs/item';
import { LIMITS } from '../../../domain/limits';
import { useTranslation } from '../../context/TranslationProvider';
import { useRecordFacts } from '../../hooks/useRecordFacts';
import { Columns } from '../primitives/Columns';
import { Column } from '../primitives/Flex';
import { Button } from '../ui/Button';
import { Switch } from '../ui/fields/ChoiceRow';
import { TextField } from '../ui/fields/TextField';
import { GroupLabel } from '../ui/GroupLabel';
import { Sheet } from '../ui/overlays/Sheet';
import { RowGroup } from '../ui/RowGroup';
import { AtPickup } from './condition/AtPickup';
import { DamageMarks } from './condition/DamageMarks';
import { useConditionDraft } from './condition/useConditionDraft';
import { useConditionWords } from './condition/useConditionWords';
import { WordChips } from './condition/WordChips';
import { OwnPhotos } from './photos/OwnPhotos';
import type { PhaseProps } from './PhaseProps';
import { VoidsSignatures } from './VoidsSignatures';

interface ConditionSheetProps extends PhaseProps {
  item: Item;
  onClose: () => void;
}

/** An item's condition and photos. At delivery it takes new damage, beside how the item left. */
export function ConditionSheet({ job, phase, item: opened, onClose }: ConditionSheetProps) {
  const { t } = useTranslation();
  const words = useConditionWords();
  const record = useRecordFacts(job.id, phase);
  const item = job.items.find(({ id }) => id === opened.id) ?? opened;
  const handling = handlingOf(item, phase);
  const condition = useConditionDraft(handling.condition);
  const { draft, change, result, isChanged } = condition;

  async function save() {
    if (!isChanged || (await record({ type: 'condition', itemId: item.id, condition: result })))
      onClose();
  }

  const footer = (
    <>
      <Button
        fill
        variant="outline"
        size="glove"
        icon="add"
        label={t('evidence.condition.addMark')}
        disabled={!condition.canAddMark}
        onPress={condition.addMark}
      />
      <Button
        fill
        size="glove"
        label={t('evidence.condition.save')}
        disabled={condition.lacksDamage}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet
      wide
      tall
      icon="cube-outline"
      title={item.name}
      caption={[t('evidence.condition.ofItem', item), item.room].filter(Boolean).join(' · ')}
      dirty={isChanged}
      footer={footer}
      onClose={onClose}
    >
      <VoidsSignatures job={job} phase={phase} />
      {phase === 'delivery' && <AtPickup job={job} item={item} />}
      <Columns gap="lg">
        <Column gap="md">
          <DamageMarks title={t(`evidence.condition.damage.${phase}`)} condition={condition} />
        </Column>
        <Column gap="md">
          <Column gap="sm">
            <GroupLabel
              title={t('evidence.photos.title')}
              caption={t('evidence.photos.taken', { number: handling.photoIds.length })}
            />
            <OwnPhotos {...{ job, phase, item }} />
          </Column>
          <TextField
            multiline
            label={t('evidence.condition.note')}
            maxLength={LIMITS.noteLength}
            value={draft.note}
            onChangeText={(note) => change({ note })}
          />
          {phase === 'pickup' && (
            <RowGroup>
              <Switch
                icon="diamond-outline"
                label={words.highValue}
                caption={t('evidence.condition.highValueHelp')}
                value={draft.highValue}
                onChange={(highValue) => change({ highValue })}
              />
            </RowGroup>
          )}
        </Column>
      </Columns>
      {phase === 'pickup' && (
        <WordChips
          title={t('evidence.condition.packing')}
          words={PACKING_CODES}
          labelOf={words.packing}
          chosen={draft.packing}
          onChange={(packing) => change({ packing })}
        />
      )}
    </Sheet>
  );
}
