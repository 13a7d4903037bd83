import type { EstimateLine } from '../../../domain/estimates/estimate';
import { volumeOf } from '../../../domain/estimates/price';
import { useFormat } from '../../context/FormatProvider';
import { Caption } from '../primitives/Text';

/** "2 × 20 = 40 cu ft" */
export function LineVolume({ qty, cuFtEach }: Pick<EstimateLine, 'qty' | 'cuFtEach'>) {
  const format = useFormat();
  const volume = format.cuFt(volumeOf([{ qty, cuFtEach }]));
  return <Caption tabular>{`${qty} × ${format.number(cuFtEach)} = ${volume}`}</Caption>;
}
