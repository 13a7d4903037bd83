import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MOVE_TYPES } from '../../../../domain/estimates/estimate';
import { isEditable, withFields } from '../../../../domain/jobs/edit';
import {
  detailsFormSchema,
  detailsFormValues,
  type DetailsForm,
} from '../../../../domain/jobs/forms';
import { dateSchema } from '../../../../domain/values';
import { space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { useServerForm } from '../../../hooks/useServerForm';
import { jobEdits } from '../../../sync/edits/jobEdits';
import { Columns } from '../../primitives/Columns';
import { Column } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { FormDateField, FormTextField, FormTimeField } from '../../ui/fields/FormFields';
import { FormSelect } from '../../ui/fields/FormSelect';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { StopMarker } from '../../ui/RouteStops';
import { ClashPreview } from './ClashPreview';
import type { JobSheetProps } from './JobSheetProps';
import { LockNotice } from './LockNotice';
import { useSaveJob } from './useSaveJob';

export function EditJobSheet({ job, onClose }: JobSheetProps) {
  const { t } = useTranslation();
  // An edit is made against what the user saw, so that a colleague's newer one is not overwritten.
  const [opened] = useState(job);
  const { number, status } = opened;
  const save = useSaveJob(opened, onClose);
  const details = useServerForm(detailsFormSchema(opened), detailsFormValues(opened), (fields) =>
    save(jobEdits.edit, fields, t('jobs.edit.saved', { number })),
  );
  const { control, setValue } = details.form;
  const [date, windowStart, windowEnd] = useWatch({
    control,
    name: ['date', 'windowStart', 'windowEnd'],
  });

  const field = (name: keyof DetailsForm) => ({
    control,
    name,
    label: t(`jobs.fields.${name}`),
    disabled: !isEditable(status, name),
  });
  const line = { autoCorrect: false, onSubmitEditing: details.submit };
  const access = { multiline: true, placeholder: t('jobs.edit.accessHint') };

  function clearWindow() {
    setValue('windowStart', '', { shouldDirty: true });
    setValue('windowEnd', '', { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      wide
      icon="create-outline"
      title={t('jobs.edit.title', { number })}
      caption={opened.customerName}
      form={details}
      onClose={onClose}
    >
      <LockNotice status={status} />
      <Columns>
        <Columns stacked={false}>
          <FormDateField {...field('date')} />
          <FormSelect
            {...field('moveType')}
            options={MOVE_TYPES.map((value) => ({ value, label: t(`common.moveTypes.${value}`) }))}
          />
        </Columns>
        <Columns stacked={false}>
          <FormTimeField {...field('windowStart')} />
          <FormTimeField {...field('windowEnd')} />
        </Columns>
      </Columns>
      {isEditable(status, 'windowStart') && windowStart + windowEnd !== '' && (
        <Button
          variant="link"
          label={t('jobs.edit.clearWindow')}
          onPress={clearWindow}
          style={styles.clear}
        />
      )}
      {isEditable(status, 'windowStart') && (
        <ClashPreview
          job={withFields(opened, {
            date: dateSchema.safeParse(date).data ?? opened.date,
            windowStart: windowStart || null,
            windowEnd: windowEnd || null,
          })}
        />
      )}
      <Columns>
        <Column gap="md">
          <FormTextField {...field('origin')} {...line} leading={<StopMarker stop="origin" />} />
          <FormTextField {...field('originAccess')} {...access} />
        </Column>
        <Column gap="md">
          <FormTextField {...field('dest')} {...line} leading={<StopMarker stop="destination" />} />
          <FormTextField {...field('destAccess')} {...access} />
        </Column>
      </Columns>
      <FormTextField {...field('notes')} hint={t('jobs.edit.notesHint')} multiline />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ clear: { alignSelf: 'flex-end', marginVertical: -space.md } });
