import { labelsOnPage, STOCK_NAMES, STOCKS } from '../../../domain/labels/stock';
import { useTranslation } from '../../context/TranslationProvider';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { QuantityStepper } from '../ui/fields/QuantityStepper';
import { RadioGroup } from '../ui/fields/RadioGroup';
import { SectionCard } from '../ui/SectionCard';
import { SheetMap } from './SheetMap';
import type { LabelRun } from './useLabelRun';

export function StockCard({ run }: { run: LabelRun }) {
  const { t } = useTranslation();
  const onSheet = labelsOnPage(run.stock);
  const options = STOCK_NAMES.map((value) => {
    const { width, height } = STOCKS[value];
    const count = labelsOnPage(STOCKS[value]);
    return {
      value,
      label: t(`labels.stocks.${value}`),
      caption: t('labels.stockSize', { width, height, count }),
    };
  });

  return (
    <SectionCard icon="print-outline" title={t('labels.stock')}>
      <RadioGroup
        hideLabel
        label={t('labels.stock')}
        hint={t('labels.actualSize')}
        options={options}
        value={run.stockName}
        onChange={run.chooseStock}
      />
      {onSheet > 1 && (
        <Row gap="lg">
          <SheetMap stock={run.stock} startAt={run.startAt} count={run.faces.length} />
          <Column fill gap="xs" align="start">
            <Text weight="medium">{t('labels.startAt')}</Text>
            <QuantityStepper
              name={t('labels.startAt')}
              value={run.startAt}
              max={onSheet}
              onChange={run.setStartAt}
            />
            <Caption>{t('labels.startAtHint')}</Caption>
          </Column>
        </Row>
      )}
    </SectionCard>
  );
}
