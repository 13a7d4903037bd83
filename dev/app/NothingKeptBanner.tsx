import { Row } from '../../src/components/primitives/Flex';
import { Icon } from '../../src/components/primitives/Icon';
import { Caption } from '../../src/components/primitives/Text';
import { useTheme } from '../../src/context/ThemeProvider';

export function NothingKeptBanner() {
  const { fills } = useTheme();
  return (
    <Row role="note" gap="sm" padding="xs" justify="center" style={{ backgroundColor: fills.info }}>
      <Icon name="flask-outline" size={16} color="info" />
      <Caption color="info">Running in memory: nothing is kept once the server stops.</Caption>
    </Row>
  );
}
