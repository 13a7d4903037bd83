import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/primitives/Flex';
import { Caption, Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { Avatar } from '../../components/ui/Avatar';
import { radius, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../useAppNavigation';

export const UserFooter = memo(function UserFooter() {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const user = useUser();
  const role = t(`common.roles.${user.role}`);
  return (
    <Touchable
      aria-label={t('navigation.profileOf', { name: user.name, role })}
      onPress={() => openTab('Settings', { section: 'profile' })}
      style={styles.footer}
    >
      <Avatar solid name={user.name} size={36} />
      <Column fill>
        <Caption color="text" weight="bold" numberOfLines={2}>
          {user.name}
        </Caption>
        <Text variant="small" color="supporting">
          {role}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginVertical: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    borderRadius: radius.control,
  },
});
