import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Caption } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useSyncHeadline } from '../../components/sync/useSyncHeadline';
import { heights, radius, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { useAppNavigation } from '../useAppNavigation';

export const SyncIndicator = memo(function SyncIndicator() {
  const { t } = useTranslation();
  const { open } = useAppNavigation();
  const { state, count, icon, tone } = useSyncHeadline();
  return (
    <Touchable onPress={() => open('Sync')} style={styles.indicator}>
      <Icon size={18} name={icon} color={tone} />
      <Caption tabular color={state === 'upToDate' ? 'supporting' : tone}>
        {t(`navigation.syncState.${state}`, { count })}
      </Caption>
    </Touchable>
  );
});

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
