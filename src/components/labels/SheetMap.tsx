import Svg, { Rect } from 'react-native-svg';
import { cornerOf, labelsOnPage, type Stock } from '../../../domain/labels/stock';
import { useTheme } from '../../context/ThemeProvider';

const POINTS_PER_INCH = 8;
const GAP = 0.15;

/** The first sheet in small, with the labels that will be printed on filled in. */
export function SheetMap({
  stock,
  startAt,
  count,
}: {
  stock: Stock;
  startAt: number;
  count: number;
}) {
  const { colors } = useTheme();
  const { width, height } = stock.page;
  return (
    <Svg
      aria-hidden
      width={width * POINTS_PER_INCH}
      height={height * POINTS_PER_INCH}
      viewBox={`0 0 ${width} ${height}`}
    >
      <Rect width={width} height={height} rx={0.4} fill={colors.inset} />
      {Array.from({ length: labelsOnPage(stock) }, (_, place) => {
        const { left, top } = cornerOf(stock, place);
        const printed = place >= startAt - 1 && place < startAt - 1 + count;
        return (
          <Rect
            key={place}
            x={left + GAP}
            y={top}
            width={stock.width - 2 * GAP}
            height={stock.height - GAP}
            rx={GAP}
            fill={printed ? colors.brand : colors.hairline}
          />
        );
      })}
    </Svg>
  );
}
