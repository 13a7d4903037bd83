import { useRef, type PropsWithChildren, type ReactElement, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { breakpoints, space, widths } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { getLayoutWidth, useLayout } from '../../hooks/useLayout';
import { Column, Row } from '../primitives/Flex';
import { Screen } from '../primitives/Screen';
import { ScrollArea } from '../primitives/ScrollArea';
import { Button, type ButtonProps } from '../ui/Button';
import { SectionCard, SectionHeading, type SectionHeadingProps } from '../ui/SectionCard';

const PANEL_WIDTH = 288;

interface EstimateFrameProps extends PropsWithChildren {
  header: ReactElement;
  price: ReactElement;
  priceAction?: SectionHeadingProps['action'];
  /** Always in view, with the actions. */
  total: ReactElement;
  /** The main one last. */
  actions: readonly ButtonProps[];
  /** Receives the scroll view that holds `children`. */
  scrollRef?: RefObject<ScrollView | null>;
}

/** Whether what stands beside the rail and the price is too narrow for two columns. */
export function useIsCramped(): boolean {
  const width = getLayoutWidth(useWindowDimensions());
  const { isWide } = useLayout();
  return width - (isWide ? widths.rail + PANEL_WIDTH : 0) < breakpoints.tablet;
}

/** The price is pinned at the right where there is room, and otherwise follows the rest. */
export function EstimateFrame({
  header,
  price,
  priceAction,
  total,
  actions,
  scrollRef,
  children,
}: EstimateFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const defaultScrollRef = useRef<ScrollView>(null);
  const body = scrollRef ?? defaultScrollRef;
  const heading = {
    icon: 'pricetag-outline',
    title: t('estimates.price.title'),
    action: priceAction,
  } as const;
  const buttons = actions.length > 0 && (
    <Row wrap gap="sm" style={!isWide && styles.barButtons}>
      {actions.map((action) => (
        <Button key={action.label} fill {...action} />
      ))}
    </Row>
  );

  return (
    <Row fill align="stretch">
      <Screen
        header={header}
        scroll={false}
        footer={
          !isWide && (
            <Row wrap style={styles.bar}>
              <Row gap="md" style={styles.barTotal}>
                <Button
                  variant="quiet"
                  size="touch"
                  iconOnly
                  icon={heading.icon}
                  color="accent"
                  label={t('estimates.price.show')}
                  onPress={() => body.current?.scrollToEnd()}
                />
                <Column fill>{total}</Column>
              </Row>
              {buttons}
            </Row>
          )
        }
      >
        <ScrollArea ref={body} contentContainerStyle={styles.body}>
          {children}
          {!isWide && <SectionCard {...heading}>{price}</SectionCard>}
        </ScrollArea>
      </Screen>
      {isWide && (
        <Column role="region" aria-label={heading.title} style={styles.panel}>
          <ScrollArea contentContainerStyle={styles.terms}>
            <SectionHeading {...heading} />
            {price}
          </ScrollArea>
          <Column gap="sm" style={styles.pinned}>
            {total}
            {buttons}
          </Column>
        </Column>
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    width: PANEL_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  body: { paddingTop: space.xs },
  terms: { paddingTop: space.xl, paddingBottom: space.md },
  pinned: {
    padding: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  bar: { rowGap: space.sm, columnGap: space.xl },
  barTotal: { flexGrow: 1, flexBasis: 300 },
  barButtons: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
}));
