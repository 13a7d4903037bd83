import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import type { Tone } from '../../constants/palette';
import { space } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { Caption, Text } from '../primitives/Text';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

export interface SectionHeadingProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  /** Small text after the title. */
  caption?: string;
  /** A link at the right, such as Change. */
  action?: Action | false;
  /** Anything else at the right. */
  trailing?: ReactNode;
}

export function SectionHeading({
  icon,
  title,
  tone,
  caption,
  action,
  trailing,
}: SectionHeadingProps) {
  const { isNarrow } = useLayout();
  return (
    <Row wrap={isNarrow} gap="sm">
      <IconTile icon={icon} tone={tone} />
      <Row fill wrap align="baseline" style={[styles.titles, isNarrow && styles.narrowTitles]}>
        <Text variant="subtitle" heading={2}>
          {title}
        </Text>
        {caption ? <Caption>{caption}</Caption> : null}
      </Row>
      {trailing}
      {action && <Button variant="link" {...action} style={styles.action} />}
    </Row>
  );
}

type SectionCardProps = SectionHeadingProps & Pick<ViewProps, 'children' | 'style'>;

export function SectionCard({ children, style, ...heading }: SectionCardProps) {
  return (
    <Card role="region" aria-label={heading.title} style={style}>
      <SectionHeading {...heading} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { columnGap: space.md },
  narrowTitles: { minWidth: '60%' },
  // The link keeps its full target without making the heading taller or leaving the card's edge.
  action: { marginVertical: -space.sm, marginRight: -space.sm },
});
