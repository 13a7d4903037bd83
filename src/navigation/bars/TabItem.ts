import type { IconName } from '../../components/primitives/Icon';

export interface TabItem {
  title: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
}
