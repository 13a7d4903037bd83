import type { PropsWithChildren } from 'react';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { useLayout } from '../../hooks/useLayout';
import { Deferred } from '../primitives/Deferred';
import { Column, Row } from '../primitives/Flex';
import { ScrollArea } from '../primitives/ScrollArea';
import { Text } from '../primitives/Text';
import { Logo } from '../ui/Logo';
import { LanguageSwitch } from './LanguageSwitch';
import { MovingDay } from './MovingDay';

/** The frame of every screen before the tabs: the brand beside the form, or above it. */
export function AuthPage({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const brand = (
    <Column gap="md" align="center" padding="lg">
      <Logo size={48} />
      <Text color="supporting" align="center">
        {t('auth.tagline')}
      </Text>
    </Column>
  );

  return (
    <Row fill align="stretch">
      {isWide && (
        <Column fill gap="xl" padding="huge" align="center" justify="center" style={styles.panel}>
          {brand}
          <MovingDay />
        </Column>
      )}
      <Column fill>
        <ScrollArea width="dialog" contentContainerStyle={styles.content}>
          <Deferred>
            {!isWide && brand}
            {children}
            <LanguageSwitch />
          </Deferred>
        </ScrollArea>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  panel: { backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.hairline },
  content: { justifyContent: 'center', paddingVertical: space.xl },
}));
