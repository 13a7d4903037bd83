import { StyleSheet } from 'react-native';
import type { Advice } from '../../../../domain/field/advice';
import type { Blocker } from '../../../../domain/field/finishRule';
import type { Task } from '../../../../domain/field/guide';
import { space } from '../../../constants/tokens';
import { useLayout } from '../../../hooks/useLayout';
import type { IconName } from '../../primitives/Icon';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import type { GuidedProps } from '../StepProps';
import { useTaskWords } from './useTaskWords';

const ICONS: Record<Blocker | Advice, IconName> = {
  arrival: 'location-outline',
  idFront: 'id-card-outline',
  idName: 'id-card-outline',
  idBack: 'id-card-outline',
  idNameDiffers: 'id-card-outline',
  items: 'qr-code-outline',
  missingItems: 'help-outline',
  hours: 'stopwatch-outline',
  customerSignature: 'create-outline',
  crewSignature: 'create-outline',
  officeChange: 'business-outline',
  overEstimate: 'pricetag-outline',
  overCapacity: 'truck-outline',
  renumbered: 'pencil-outline',
  damageWithoutPhoto: 'bandage-outline',
  highValueWithoutPhoto: 'diamond-outline',
  noPhoto: 'camera-outline',
};

interface TaskRowProps extends GuidedProps {
  task: Task<Blocker | Advice>;
  tone: 'danger' | 'warning';
}

export function TaskRow({ task, tone, ...guided }: TaskRowProps) {
  const { isPhone } = useLayout();
  const words = useTaskWords(guided);
  const go = () => guided.goTo(task.step);

  return (
    <ListRow
      title={words.problem(task)}
      caption={words.detail(task)}
      leading={<IconTile round icon={ICONS[task.kind]} tone={tone} size={40} />}
      onPress={isPhone ? go : undefined}
      trailing={
        !isPhone && (
          <Button
            variant="outline"
            color={tone === 'danger' ? 'accent' : 'text'}
            trailingIcon="arrow-forward"
            label={words.action(task)}
            onPress={go}
            style={styles.action}
          />
        )
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  action: { minWidth: 184, maxWidth: '40%', justifyContent: 'space-between' },
});
