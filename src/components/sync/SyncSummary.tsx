import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useLayout } from '../../hooks/useLayout';
import { useSelection } from '../../hooks/useWorkspace';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { useSyncHeadline } from './useSyncHeadline';
import { useSyncNow } from './useSyncNow';

export function SyncSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const syncNow = useSyncNow();
  const { state, count, icon, tone } = useSyncHeadline();
  const lastSync = useSelection(({ lastContactAt }) => lastContactAt);

  return (
    <Card stripe={tone}>
      <Row wrap gap="md">
        <Row role="status" gap="md" style={styles.headline}>
          <IconTile round size={48} icon={icon} tone={tone} />
          <Column fill>
            <Text variant="subtitle">{t(`sync.summary.${state}`, { count })}</Text>
            <Caption>
              {lastSync
                ? t('sync.summary.lastSync', { when: format.timestamp(lastSync) })
                : t('sync.summary.neverSynced')}
            </Caption>
          </Column>
        </Row>
        <Button fill={isPhone} variant={state === 'waiting' ? 'primary' : 'outline'} {...syncNow} />
      </Row>
      <Caption>{t('sync.summary.promise')}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({ headline: { flexGrow: 1, flexShrink: 1, flexBasis: 260 } });
