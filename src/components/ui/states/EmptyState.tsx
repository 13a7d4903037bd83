import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../../constants/palette';
import { widths } from '../../../constants/tokens';
import { Column } from '../../primitives/Flex';
import type { IconName } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { Button, type Action } from '../Button';
import { IconTile } from '../IconTile';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action | false;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <Column gap="lg" padding="xl" align="center" justify="center" style={styles.state}>
      <IconTile round icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.words}>
        <Text variant="subtitle" align="center" heading={2}>
          {title}
        </Text>
        {message ? (
          <Text color="supporting" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  words: { width: '100%', maxWidth: widths.dialog },
});
