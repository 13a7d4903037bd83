import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** For what changes without the change feed saying so: reads it again when its tab is reopened. */
export function useRefreshOnReturn({ refresh }: { refresh(): Promise<void> }): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => void refresh()), [navigation, refresh]);
}
