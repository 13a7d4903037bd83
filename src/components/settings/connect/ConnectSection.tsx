import QRCode from 'react-native-qrcode-svg';
import { radius } from '../../../constants/tokens';
import { useDevice } from '../../../context/DeviceProvider';
import { useTheme } from '../../../context/ThemeProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useServerInfo } from '../../../hooks/useServerInfo';
import { Column } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { StateDisc } from '../../ui/StateDisc';
import { SectionPage } from '../SectionPage';

const STEPS = ['open', 'scan', 'signIn'] as const;
const THIS_MACHINE = /\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/;

export function ConnectSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inUse = useDevice().server.current() ?? '';
  const published = useServerInfo()?.publicUrl ?? inUse;
  const address = THIS_MACHINE.test(published) ? inUse : published;

  return (
    <SectionPage title={t('settings.connect.title')}>
      {THIS_MACHINE.test(address) && (
        <Notice tone="warning" message={t('settings.connect.localOnly')} />
      )}
      <Card gap="lg">
        <Column gap="md" padding="sm" align="center">
          <Column
            accessible
            role="img"
            aria-label={t('settings.connect.code')}
            padding="xl"
            style={{ borderRadius: radius.card, backgroundColor: colors.paper }}
          >
            <QRCode value={address} size={200} color={colors.ink} backgroundColor={colors.paper} />
          </Column>
          <Text selectable variant="subtitle" align="center">
            {address}
          </Text>
          <Caption align="center">{t('settings.connect.harmless')}</Caption>
        </Column>
        <RowGroup>
          {STEPS.map((step, index) => (
            <ListRow
              key={step}
              leading={<StateDisc state="pending" number={index + 1} />}
              title={t(`settings.connect.steps.${step}`)}
            />
          ))}
        </RowGroup>
      </Card>
    </SectionPage>
  );
}
