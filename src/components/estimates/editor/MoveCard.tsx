import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MOVE_TYPES } from '../../../../domain/estimates/estimate';
import { space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { EstimateControl } from '../../../hooks/useEstimateForm';
import { useToday } from '../../../hooks/useToday';
import { CustomerPicker } from '../../customers/CustomerPicker';
import { Columns } from '../../primitives/Columns';
import { Column } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormDateField, FormTextField, useFormField } from '../../ui/fields/FormFields';
import { FormSelect } from '../../ui/fields/FormSelect';
import { StopMarker } from '../../ui/RouteStops';
import { useIsCramped } from '../EstimateFrame';

const STOPS = [
  { stop: 'origin', address: 'originAddress', access: 'originAccess' },
  { stop: 'destination', address: 'destAddress', access: 'destAccess' },
] as const;

/** Who moves, when, and from where to where. */
export const MoveCard = memo(function MoveCard({ control }: { control: EstimateControl }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const today = useToday();
  const accessNotes = useDisclosure();
  const { ref, value, onChange, error } = useFormField({ control, name: 'customerId' });
  const [moveDate, ...notes] = useWatch({
    control,
    name: ['moveDate', 'originAccess', 'destAccess'],
  });
  // Emptying a note must not take its field away.
  const [wasEntered, setWasEntered] = useState(false);
  const showsAccess = accessNotes.isOpen || wasEntered || notes.some(Boolean);

  return (
    <Card role="region" aria-label={t('estimates.move.title')}>
      <Columns stacked={isCramped}>
        <CustomerPicker {...{ ref, value, onChange, error }} />
        <Columns stacked={false} shares={[8, 7]}>
          <FormDateField
            control={control}
            name="moveDate"
            label={t('estimates.move.date')}
            hint={moveDate && moveDate < today ? t('estimates.move.past') : undefined}
          />
          <FormSelect
            control={control}
            name="moveType"
            label={t('estimates.move.type')}
            options={MOVE_TYPES.map((type) => ({
              value: type,
              label: t(`common.moveTypes.${type}`),
            }))}
          />
        </Columns>
      </Columns>
      <Columns stacked={isCramped}>
        {STOPS.map(({ stop, address, access }) => (
          <Column key={stop} gap="md">
            <FormTextField
              control={control}
              name={address}
              label={t(`estimates.move.${stop}`)}
              leading={<StopMarker stop={stop} />}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
            />
            {showsAccess && (
              <FormTextField
                multiline
                control={control}
                name={access}
                label={t(`estimates.move.${access}`)}
                placeholder={t('estimates.move.accessHint')}
                onFocus={() => setWasEntered(true)}
                autoFocus={stop === 'origin' && accessNotes.isOpen}
              />
            )}
          </Column>
        ))}
      </Columns>
      {!showsAccess && (
        <Button
          variant="link"
          icon="add"
          label={t('estimates.move.addAccess')}
          onPress={accessNotes.open}
          style={styles.link}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -space.md, marginLeft: -space.sm },
});
