import { useTranslation } from 'react-i18next';
import { Row } from '../../components/primitives/Flex';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { Button } from '../../components/ui/Button';
import { heights, radius, space } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { useLayout } from '../../hooks/useLayout';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../useAppNavigation';

/** Takes a row of its own above the screens, so it covers nothing. */
export function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPhone } = useLayout();
  const { open } = useAppNavigation();
  const { status } = useSession();
  const { online, syncNow } = useSyncStatus();
  if (online || status !== 'signedIn') return null;

  return (
    <Row role="status" style={styles.bar}>
      <Touchable onPress={() => open('Sync')} style={styles.message}>
        <Icon name="cloud-offline-outline" color="warning" />
        <Text color="warning">
          <Text color="warning" weight="bold">
            {t('navigation.offline.title')}
          </Text>{' '}
          {t(isPhone ? 'navigation.offline.reassuranceShort' : 'navigation.offline.reassurance')}
        </Text>
      </Touchable>
      <Button
        variant="link"
        color="warning"
        icon="sync-outline"
        iconOnly={isPhone}
        label={t('navigation.offline.syncNow')}
        onPress={syncNow}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ fills }) => ({
  bar: { paddingHorizontal: space.sm, backgroundColor: fills.warning },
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
}));
