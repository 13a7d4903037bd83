import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palette';
import { toneIcons } from '../../constants/statusLooks';
import { radius, space } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeProvider';
import { useLayout } from '../../hooks/useLayout';
import { Column, Row } from '../primitives/Flex';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Button, type Action } from './Button';

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action | false;
}

/** A message that stays where it applies: a warning, a failed save, why something is locked. */
export function Notice({
  tone = 'info',
  icon = toneIcons[tone],
  title,
  message,
  action,
  children,
}: NoticeProps) {
  const { fills } = useTheme();
  const { isNarrow } = useLayout();
  return (
    <Row
      wrap={isNarrow}
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      gap="sm"
      padding="md"
      style={[styles.notice, { backgroundColor: fills[tone] }]}
    >
      <Row fill gap="sm" align="start" style={isNarrow && styles.fullWidth}>
        <Icon name={icon} color={tone} />
        <Column fill gap="xxs">
          {title ? (
            <Text color={tone} weight="bold">
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={title ? 'caption' : 'body'} color={tone}>
              {message}
            </Text>
          ) : null}
          {children}
        </Column>
      </Row>
      {action && (
        <Button variant="link" color={tone} {...action} style={!isNarrow && styles.action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control },
  fullWidth: { minWidth: '100%' },
  action: { maxWidth: '40%', marginVertical: -space.md },
});
