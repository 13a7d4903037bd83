import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palette';
import { useLayout } from '../../hooks/useLayout';
import { Column } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { Caption } from '../primitives/Text';
import { Card } from './Card';
import { Figure, type FigureProps } from './Figure';
import { IconTile } from './IconTile';

interface FigureTileProps extends Pick<FigureProps, 'value' | 'unit'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Shares a wrapping row with its siblings. On a phone it drops its icon, so that three still fit. */
export function FigureTile({ icon, label, tone, onPress, ...figure }: FigureTileProps) {
  const { isPhone, isNarrow } = useLayout();
  return (
    <Card
      accessible
      padding={isPhone ? 'md' : 'lg'}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.fullWidth]}
    >
      {!isPhone && <IconTile icon={icon} tone={tone} size={40} />}
      <Column fill justify="between" style={styles.words}>
        <Caption>{label}</Caption>
        <Figure {...figure} small={isPhone} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  fullWidth: { minWidth: '100%' },
  words: { alignSelf: 'stretch' },
});
