import type { ColorRole } from '../../constants/palette';
import { Text } from '../primitives/Text';

export interface FigureProps {
  value: string;
  /** Quieter words after the value: "cu ft", "of 64 scanned". */
  unit?: string;
  color?: ColorRole;
  small?: boolean;
}

export function Figure({ value, unit, color, small }: FigureProps) {
  return (
    <Text variant={small ? 'title' : 'figure'} color={color}>
      {value}
      {unit ? (
        <Text variant={small ? 'caption' : 'body'} color="supporting">{` ${unit}`}</Text>
      ) : null}
    </Text>
  );
}
