import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

const CRADLE =
  'M3 0h5a3 3 0 0 1 3 3v14a4 4 0 0 0 4 4h14a3 3 0 0 1 3 3v5a3 3 0 0 1-3 3H13A13 13 0 0 1 0 19V3a3 3 0 0 1 3-3z';

/** The mark and the wordmark. `size` is the height of the mark. */
export const Logo = memo(function Logo({ size = 26 }: { size?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={t('common.appName')} style={{ gap: size * 0.28 }}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path d={CRADLE} fill={colors.brand} />
        <Rect x={14.5} y={3.5} width={14} height={14} rx={3} fill={colors.text} />
      </Svg>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * 0.8, lineHeight: size, letterSpacing: size * -0.015 }}
      >
        {t('common.appName')}
      </Text>
    </Row>
  );
});
