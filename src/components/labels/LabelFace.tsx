import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { proportionsOn, type Face } from '../../../domain/labels/face';
import type { Stock } from '../../../domain/labels/stock';
import { useTheme } from '../../context/ThemeProvider';

interface LabelFaceProps {
  face: Face;
  stock: Stock;
  pointsPerInch: number;
}

export function LabelFace({ face, stock, pointsPerInch: inch }: LabelFaceProps) {
  const { paper, ink } = useTheme().colors;
  const { unit, margin, codeSide } = proportionsOn(stock);
  const box = {
    width: stock.width * inch,
    height: stock.height * inch,
    gap: margin * inch,
    paddingHorizontal: margin * inch,
  };
  return (
    <View style={[styles.label, box, { backgroundColor: paper }]}>
      <QRCode value={face.code} size={codeSide * inch} color={ink} backgroundColor={paper} />
      <View style={styles.words}>
        {face.lines.map(({ text, size, bold }, index) => (
          <Text
            key={index}
            numberOfLines={1}
            allowFontScaling={false}
            style={{
              color: ink,
              fontSize: size * unit * inch,
              lineHeight: size * unit * inch * 1.3,
              fontWeight: bold ? 'bold' : 'normal',
            }}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
