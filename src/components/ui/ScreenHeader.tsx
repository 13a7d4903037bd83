import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { heights, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { useLayout } from '../../hooks/useLayout';
import { Column, Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { Caption, Text } from '../primitives/Text';
import { Button } from './Button';
import { IconTile } from './IconTile';

export interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Tags and pills after the title. */
  badges?: ReactNode;
  /** Truncates `title` and `caption` instead of wrapping them, so that the height is constant. */
  singleLine?: boolean;
  onBack?: () => void;
  /** For a task that fills the screen. */
  onClose?: () => void;
}

/** Children stand at the right: a count, or the screen's actions. */
export function ScreenHeader({
  title,
  caption,
  icon,
  badges,
  singleLine = false,
  onBack,
  onClose,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const exit = { variant: 'quiet', iconOnly: true } as const;
  const lineCount = singleLine ? 1 : 2;
  return (
    <Row wrap={isNarrow} gap="md" style={styles.header}>
      {onBack && (
        <Button {...exit} icon="chevron-back" label={t('common.actions.back')} onPress={onBack} />
      )}
      {onClose && (
        <Button {...exit} icon="close" label={t('common.actions.close')} onPress={onClose} />
      )}
      {icon && !onBack && !onClose && !isNarrow && <IconTile icon={icon} size={40} />}
      <Column fill style={isNarrow && styles.narrowTitles}>
        <Row wrap={!singleLine} style={styles.titles}>
          <Text variant="title" heading={1} numberOfLines={lineCount} maxFontSizeMultiplier={1.7}>
            {title}
          </Text>
          {badges}
        </Row>
        {caption ? <Caption numberOfLines={lineCount}>{caption}</Caption> : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: heights.control },
  // Actions that need more than the rest of the row wrap below the title.
  narrowTitles: { minWidth: '55%' },
  titles: { columnGap: space.sm, rowGap: space.xxs },
});
