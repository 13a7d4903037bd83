import { View } from 'react-native';
import type { Face } from '../../../domain/labels/face';
import type { Stock } from '../../../domain/labels/stock';
import { radius } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { LabelFace } from './LabelFace';

const WIDTH = 300;

export function LabelPreview({ face, stock }: { face: Face; stock: Stock }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('labels.preview')} style={useStyles().paper}>
      <LabelFace face={face} stock={stock} pointsPerInch={WIDTH / stock.width} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  paper: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.resting,
  },
}));
