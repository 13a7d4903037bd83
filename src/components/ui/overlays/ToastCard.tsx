import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toneIcons } from '../../../constants/statusLooks';
import { radius, space, widths } from '../../../constants/tokens';
import { useToast, type Toast } from '../../../context/ToastProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { useLayout } from '../../../hooks/useLayout';
import { Column } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Entrance } from './Entrance';

export function ToastCard({ message, detail, tone = 'success', action }: Toast) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dismiss } = useToast();
  const { isPhone } = useLayout();
  const hasRoomForIcon = !isPhone || !action;
  // VoiceOver and TalkBack do not treat role="status" as a live region.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Entrance from={-space.xl} style={styles.toast}>
      {hasRoomForIcon && <IconTile round icon={toneIcons[tone]} tone={tone} />}
      <Column fill>
        <Text weight="bold">{message}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </Column>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
        />
      )}
      <Button
        variant="plain"
        iconOnly
        icon="close"
        label={t('common.actions.dismiss')}
        onPress={dismiss}
      />
    </Entrance>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: widths.toast,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
    boxShadow: shadows.floating,
  },
}));
