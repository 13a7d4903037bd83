import { can } from '../../../domain/permissions';
import { useTeam, useTrucks } from '../../hooks/useCompany';
import { FIELD_TYPES, type FieldName } from '../../sync/edits/fields';
import { CustomerPicker } from '../customers/CustomerPicker';
import { Text } from '../primitives/Text';
import { Checkbox } from '../ui/fields/ChoiceRow';
import { DateField, TimeField } from '../ui/fields/DateTimeField';
import { Field } from '../ui/fields/Field';
import { Select } from '../ui/fields/Select';
import { TextField } from '../ui/fields/TextField';
import { RowGroup } from '../ui/RowGroup';
import { useValueWords } from './useValueWords';

interface MendFieldProps {
  field: FieldName;
  value: unknown;
  label: string;
  hideLabel: boolean;
  error?: string;
  onChange: (value: unknown) => void;
}

const asOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

/** An input for whatever only the server can find fault with. Figures and lists are just shown. */
export function MendField({ field, value, onChange, ...frame }: MendFieldProps) {
  const word = useValueWords();
  const team = useTeam().data ?? [];
  const trucks = useTrucks().data?.filter(({ active }) => active) ?? [];
  const crew = team.filter((person) => person.active && can(person, 'joinCrew'));
  const input = { ...frame, value: String(value ?? '') };
  const setOrClear = (text: string) => onChange(text || null);

  switch (FIELD_TYPES[field]) {
    case 'text':
      return <TextField multiline {...input} onChangeText={onChange} />;
    case 'date':
      return <DateField {...input} onChange={setOrClear} />;
    case 'time':
      return <TimeField {...input} onChange={setOrClear} />;
    case 'customer':
      return <CustomerPicker value={input.value} error={frame.error} onChange={onChange} />;
    case 'truck':
      return <Select {...input} options={trucks.map(asOption)} onChange={onChange} />;
    case 'person':
      return <Select {...input} options={crew.map(asOption)} onChange={onChange} />;
    case 'crew': {
      const chosen = [value].flat();
      const offered = team.filter((person) => crew.includes(person) || chosen.includes(person.id));
      return (
        <Field {...frame}>
          <RowGroup>
            {offered.map(({ id, name }) => (
              <Checkbox
                key={id}
                label={name}
                value={chosen.includes(id)}
                onChange={(on) =>
                  onChange(on ? [...chosen, id] : chosen.filter((each) => each !== id))
                }
              />
            ))}
          </RowGroup>
        </Field>
      );
    }
    default:
      return (
        <Field {...frame}>
          <Text selectable>{word(field, value)}</Text>
        </Field>
      );
  }
}
