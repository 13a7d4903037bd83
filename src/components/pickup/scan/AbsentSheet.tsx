import { zodResolver } from '@hookform/resolvers/zod';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Phase } from '../../../../domain/field/entry';
import { absenceFormSchema } from '../../../../domain/field/scanForms';
import { absentFacts } from '../../../../domain/field/scanning';
import type { WorkItem } from '../../../../domain/field/work';
import { space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAbsenceReasons } from '../../../hooks/useAbsenceReasons';
import { useRecordFacts } from '../../../hooks/useRecordFacts';
import { Column, Row } from '../../primitives/Flex';
import { ListCell } from '../../primitives/ListCell';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Checkbox } from '../../ui/fields/ChoiceRow';
import { FormTextField } from '../../ui/fields/FormFields';
import { GroupLabel } from '../../ui/GroupLabel';
import { Sheet } from '../../ui/overlays/Sheet';

interface AbsentSheetProps {
  jobId: string;
  phase: Phase;
  /** The items to choose from. */
  items: readonly WorkItem[];
  preselected?: boolean;
  onSaved?: () => void;
  onClose: () => void;
}

/** Marks items as not picked up or, at the delivery, as missing. Either takes a reason. */
export function AbsentSheet({
  jobId,
  phase,
  items,
  preselected,
  onSaved,
  onClose,
}: AbsentSheetProps) {
  const { t } = useTranslation();
  const record = useRecordFacts(jobId, phase);
  const [offered] = useState(items);
  const [only] = offered.length === 1 ? offered : [];
  const [chosen, setChosen] = useState(preselected || only ? offered : []);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(absenceFormSchema),
    defaultValues: { reason: '' },
  });
  const typed = useWatch({ control, name: 'reason' });
  const usual = useAbsenceReasons().listPresets(phase);
  const describe = ({ number, room }: WorkItem) =>
    [t('pickup.itemNumber', { number }), room].filter(Boolean).join(' · ');

  const save = handleSubmit(async ({ reason }) => {
    if (!(await record(absentFacts(chosen, phase, reason)))) return;
    onClose();
    onSaved?.();
  });

  const form = (
    <Column gap="md">
      <Row wrap gap="sm" role="radiogroup" aria-label={t('pickup.absence.usual')}>
        {usual.map(({ label, reason }) => (
          <Chip
            key={reason}
            role="radio"
            label={label}
            selected={reason === typed}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="reason"
        label={t('pickup.absence.reason')}
        hint={t(`pickup.${phase}.reasonHint`)}
      />
      {!only && (
        <Column>
          <GroupLabel title={t('pickup.absence.which')} />
          <Checkbox
            label={t('pickup.absence.all', { count: offered.length })}
            value={chosen.length === offered.length}
            onChange={(all) => setChosen(all ? offered : [])}
          />
        </Column>
      )}
    </Column>
  );

  return (
    <Sheet
      icon="remove-circle-outline"
      title={t(`pickup.${phase}.absent`)}
      caption={only && `${only.name} · ${describe(only)}`}
      tall={!only}
      scroll={Boolean(only)}
      dirty={typed !== '' && !usual.some(({ reason }) => reason === typed)}
      onClose={onClose}
      footer={
        <Button
          fill
          size="glove"
          label={
            chosen.length > 0
              ? t(`pickup.${phase}.mark`, { count: chosen.length })
              : t('pickup.absence.choose')
          }
          disabled={chosen.length === 0}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      {only ? (
        form
      ) : (
        <FlashList
          data={offered}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={form}
          CellRendererComponent={ListCell}
          renderItem={({ item }) => (
            <Checkbox
              label={item.name}
              caption={describe(item)}
              value={chosen.includes(item)}
              onChange={(isChosen) =>
                setChosen(isChosen ? [...chosen, item] : chosen.filter((each) => each !== item))
              }
            />
          )}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
