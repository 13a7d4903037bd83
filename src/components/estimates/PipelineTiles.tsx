import { memo } from 'react';
import { WIN_RATE_DAYS } from '../../../domain/estimates/pipeline';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { usePipeline } from '../../hooks/useEstimates';
import { Row } from '../primitives/Flex';
import { FigureTile } from '../ui/FigureTile';

export const PipelineTiles = memo(function PipelineTiles() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = usePipeline();
  const shown = (figure: number | null | undefined, inWords: (figure: number) => string) =>
    typeof figure === 'number' ? inWords(figure) : '—';

  return (
    <Row wrap gap="sm">
      <FigureTile
        icon="hourglass-outline"
        tone="info"
        label={t('estimates.tiles.open')}
        value={shown(data?.openValue, format.roundMoney)}
      />
      <FigureTile
        icon="bookmark-outline"
        tone="success"
        label={t('estimates.tiles.booked')}
        value={shown(data?.bookedThisMonth, format.roundMoney)}
      />
      <FigureTile
        icon="trophy-outline"
        label={t('estimates.tiles.winRate', { days: WIN_RATE_DAYS })}
        value={shown(data?.winRatePct, format.percent)}
      />
    </Row>
  );
});
