import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { searchCubeSheet } from '../../../../domain/cubeSheet/lookUp';
import { itemFormSchema } from '../../../../domain/jobs/forms';
import type { Item } from '../../../../domain/jobs/item';
import { itemIdFrom } from '../../../../domain/jobs/labels';
import { useDevice } from '../../../context/DeviceProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { useCubeSheet } from '../../../hooks/useCubeSheet';
import { useServerForm } from '../../../hooks/useServerForm';
import { jobEdits } from '../../../sync/edits/jobEdits';
import { Columns } from '../../primitives/Columns';
import { Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FormTextField } from '../../ui/fields/FormFields';
import { FilterPills } from '../../ui/FilterPills';
import { Notice } from '../../ui/Notice';
import { FormSheet } from '../../ui/overlays/FormSheet';
import type { JobSheetProps } from '../edit/JobSheetProps';
import { useSaveJob } from '../edit/useSaveJob';

const SUGGESTIONS = 4;

/** Edits or removes one item. Without one, it adds any number of a kind. */
export function JobItemSheet({ job, item, onClose }: JobSheetProps & { item?: Item }) {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const [opened] = useState(job);
  const save = useSaveJob(opened, onClose);
  const removal = useAttempt();
  const typed = { name: '', room: '', ...item, cuFt: String(item?.cuFt ?? ''), qty: '1' };
  const entry = useServerForm(itemFormSchema, typed, ({ qty, ...fields }) => {
    if (item) return save(jobEdits.edit, { putItems: [{ ...fields, id: item.id }] });
    const putItems = Array.from({ length: qty }, () => ({ ...fields, id: itemIdFrom(newId()) }));
    return save(
      jobEdits.edit,
      { putItems },
      t('jobs.item.added', { count: qty, name: fields.name }),
    );
  });
  const { control, setValue } = entry.form;

  const [name, room] = useWatch({ control, name: ['name', 'room'] });
  const matches = searchCubeSheet(useCubeSheet().data?.rooms ?? [], item ? '' : name);
  const suggestions = matches.some((each) => each.name === name)
    ? []
    : matches.slice(0, SUGGESTIONS);
  const rooms = [...new Set(job.items.map((each) => each.room))].filter(Boolean);
  const fillIn = (field: 'name' | 'room' | 'cuFt', value: string | number) =>
    setValue(field, String(value), { shouldDirty: true, shouldValidate: true });

  const remove = (gone: Item) =>
    removal.attempt(
      () => save(jobEdits.edit, { removeItemIds: [gone.id] }),
      t('jobs.item.removed', { name: gone.name }),
    );
  const line = { control, onSubmitEditing: entry.submit };

  return (
    <FormSheet
      icon="cube-outline"
      title={item ? t('jobs.item.number', { number: item.number }) : t('jobs.inventory.add')}
      caption={t(item ? 'jobs.item.labelStays' : 'jobs.item.needLabels')}
      form={entry}
      submitLabel={t(item ? 'common.actions.save' : 'common.actions.add')}
      otherAction={
        item &&
        !item.scanned && (
          <Button
            fill
            variant="outline"
            color="danger"
            icon="trash-outline"
            label={t('common.actions.remove')}
            busy={removal.busy}
            onPress={() => remove(item)}
          />
        )
      }
      onClose={onClose}
    >
      <FormTextField {...line} name="name" label={t('jobs.item.name')} autoFocus={!item} />
      {suggestions.length > 0 && (
        <Row wrap gap="sm">
          {suggestions.map((each) => (
            <Chip
              key={`${each.name} ${each.cuFt}`}
              label={each.name}
              onPress={() => {
                fillIn('name', each.name);
                fillIn('cuFt', each.cuFt);
              }}
            />
          ))}
        </Row>
      )}
      <Columns stacked={false}>
        <FormTextField
          {...line}
          name="cuFt"
          label={t('jobs.item.cuFt')}
          suffix={t('common.units.cuFt')}
          inputMode="decimal"
        />
        {!item && (
          <FormTextField
            {...line}
            name="qty"
            label={t('jobs.item.qty')}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </Columns>
      <FormTextField {...line} name="room" label={t('jobs.item.room')} />
      {rooms.length > 0 && (
        <FilterPills
          label={t('jobs.item.rooms')}
          options={rooms.map((value) => ({ value, label: value }))}
          value={room}
          onChange={(value) => fillIn('room', value)}
        />
      )}
      {item?.scanned && <Notice tone="neutral" message={t('jobs.item.onTruck')} />}
    </FormSheet>
  );
}
