import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/primitives/Flex';
import { Icon, type IconName } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { Button, type ButtonProps } from '../../components/ui/Button';
import type { Tone } from '../../constants/palette';
import { heights, radius, space } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeProvider';

interface TopBarProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | false;
  onPress?: () => void;
  action: ButtonProps;
}

/** Takes a row of its own above the screens, so it covers nothing. */
export function TopBar({ tone, icon, title, message, onPress, action }: TopBarProps) {
  const { fills } = useTheme();
  const words = (
    <>
      <Icon name={icon} color={tone} />
      <Text color={tone}>
        <Text color={tone} weight="bold">
          {title}
        </Text>{' '}
        {message}
      </Text>
    </>
  );

  return (
    <Row role="status" style={[styles.bar, { backgroundColor: fills[tone] }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.message}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.message}>{words}</View>
      )}
      <Button variant="link" color={tone} {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.sm },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: heights.touch,
    paddingLeft: space.md,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
});
