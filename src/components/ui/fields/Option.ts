import type { IconName } from '../../primitives/Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** What every control that picks one of several options takes. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
