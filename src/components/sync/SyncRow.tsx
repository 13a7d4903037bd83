import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palette';
import { useTranslation } from '../../context/TranslationProvider';
import type { Standing } from '../../sync/outbox/backlog';
import { Column, Row } from '../primitives/Flex';
import type { IconName } from '../primitives/Icon';
import { Caption, Text } from '../primitives/Text';
import { Pill } from '../ui/Pill';

const LOOKS: Record<Standing, { tone: Tone; icon: IconName }> = {
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  next: { tone: 'neutral', icon: 'time-outline' },
  behind: { tone: 'neutral', icon: 'time-outline' },
  noSignal: { tone: 'warning', icon: 'cloud-offline-outline' },
  retrying: { tone: 'warning', icon: 'refresh' },
};

interface SyncRowProps extends PropsWithChildren {
  title: string;
  caption: string;
  standing?: Standing;
}

export function SyncRow({ title, caption, standing, children }: SyncRowProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" padding="md">
      <Row wrap gap="sm">
        <Column style={styles.words}>
          <Text weight="medium">{title}</Text>
          <Caption tabular>{caption}</Caption>
        </Column>
        {standing && <Pill {...LOOKS[standing]} label={t(`sync.standing.${standing}`)} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 260 } });
