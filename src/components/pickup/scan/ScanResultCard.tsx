import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { radius, space } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import type { ScanResult } from '../../../hooks/useScanner';
import { Column, Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Button, type Action } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import type { ScanTools } from './ErrandSheet';
import { RESULT_LOOKS } from './resultLooks';
import { useResultWords } from './useResultWords';
import { useWizardLayout } from '../useWizardLayout';

const BRIEF: readonly ScanResult['kind'][] = ['repeat', 'undone'];
const BRIEF_MS = 5_000;

/** What the last code did, and what can be done about it. The next result takes its place. */
export function ScanResultCard({ result, ...tools }: ScanTools & { result: ScanResult }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide } = useWizardLayout();
  const { title, detail, room } = useResultWords(result, tools.phase);
  const actions = useActions(result, tools);
  const { tone, icon } = RESULT_LOOKS[result.kind];

  const dismiss = useEffectEvent(tools.scanner.dismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (!BRIEF.includes(result.kind)) return;
    const timer = setTimeout(() => dismiss(), BRIEF_MS);
    return () => clearTimeout(timer);
  }, [result, title]);

  return (
    <Column
      role="status"
      aria-label={t('pickup.result.title')}
      gap="sm"
      style={[styles.card, { borderColor: colors[tone] }]}
    >
      {room ? (
        <Text variant="figure" align="center" numberOfLines={2} style={isWide && styles.room}>
          {room}
        </Text>
      ) : null}
      <Row gap="md">
        <IconTile round icon={icon} tone={tone} size={40} />
        <Column fill>
          <Text variant="subtitle" color={tone} numberOfLines={room ? 1 : 2}>
            {title}
          </Text>
          {detail ? <Caption numberOfLines={2}>{detail}</Caption> : null}
        </Column>
        <Button
          variant="plain"
          iconOnly
          icon="close"
          label={t('common.actions.dismiss')}
          onPress={tools.scanner.dismiss}
        />
      </Row>
      {actions.length > 0 && (
        <Row wrap gap="sm">
          {actions.map((action) => (
            <Button
              key={action.label}
              fill
              size="touch"
              variant="outline"
              {...action}
              icon={isWide ? action.icon : undefined}
              style={styles.action}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

function useActions(result: ScanResult, { phase, scanner, onErrand }: ScanTools): Action[] {
  const { t } = useTranslation();
  if (result.kind === 'otherJob' || result.kind === 'undone') return [];
  if (result.kind === 'unknown') {
    const onPress = () => onErrand({ kind: 'add', tag: result.tag });
    return phase === 'pickup' ? [{ icon: 'add', label: t('pickup.result.addAsNew'), onPress }] : [];
  }
  if (result.kind === 'unexpected') {
    const onPress = () => void scanner.tick(result.items, result.method);
    return [{ icon: 'checkmark', label: t('pickup.result.countAnyway'), onPress }];
  }

  const actions: Action[] = [];
  const [item, another] = result.items;
  if (item && !another) {
    const open = (kind: 'photo' | 'condition') => () => onErrand({ kind, itemId: item.id });
    actions.push(
      { icon: 'camera-outline', label: t('pickup.result.photo'), onPress: open('photo') },
      {
        icon: 'bandage-outline',
        label: t(`pickup.${phase}.condition`),
        onPress: open('condition'),
      },
    );
  }
  if ('undo' in result) {
    const onPress = () => void scanner.undo(result.items, result.undo);
    actions.push({ icon: 'arrow-undo-outline', label: t('common.actions.undo'), onPress });
  }
  return actions;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    padding: space.sm + space.xxs,
    borderRadius: radius.card,
    borderWidth: 2,
    backgroundColor: colors.inset,
    boxShadow: shadows.floating,
  },
  // Three actions must fit one row on a small phone, or the card covers the aiming frame.
  action: { paddingHorizontal: space.sm },
  // Read from the far end of the ramp.
  room: { fontSize: 40, lineHeight: 46 },
}));
