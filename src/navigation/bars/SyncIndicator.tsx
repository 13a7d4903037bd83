import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Caption } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { heights, radius, space } from '../../constants/tokens';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../useAppNavigation';

const LOOKS = {
  refused: { name: 'alert-circle-outline', color: 'danger' },
  waiting: { name: 'cloud-upload-outline', color: 'warning' },
  offline: { name: 'cloud-offline-outline', color: 'warning' },
  upToDate: { name: 'cloud-done-outline', color: 'success' },
} as const;

function useMostPressing(): { state: keyof typeof LOOKS; count: number } {
  const { online, pendingWrites, pendingUploads, refused } = useSyncStatus();
  const count = pendingWrites + pendingUploads;
  if (refused > 0) return { state: 'refused', count: refused };
  if (count > 0) return { state: 'waiting', count };
  return { state: online ? 'upToDate' : 'offline', count };
}

export function SyncIndicator() {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { state, count } = useMostPressing();
  return (
    <Touchable onPress={() => open('Sync')} style={styles.indicator}>
      <Icon size={18} {...LOOKS[state]} />
      <Caption tabular color={state === 'upToDate' ? 'supporting' : LOOKS[state].color}>
        {t(`navigation.syncState.${state}`, { count })}
      </Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: heights.touch,
    paddingLeft: space.md,
    borderRadius: radius.control,
  },
});
