import type { Item } from '../../../domain/jobs/item';
import { useTranslation } from '../../context/TranslationProvider';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { QuantityStepper } from '../ui/fields/QuantityStepper';
import { RadioGroup } from '../ui/fields/RadioGroup';
import { SectionCard } from '../ui/SectionCard';
import { ItemChoiceSheet } from './ItemChoiceSheet';
import { LabelPreview } from './LabelPreview';
import type { LabelRun } from './useLabelRun';

const MOST_SPARES = 300;

export function WhichLabelsCard({ items, run }: { items: Item[]; run: LabelRun }) {
  const { t } = useTranslation();
  const choice = useDisclosure();
  const [first] = run.faces;
  const everyItem = run.leftOut.size === 0;

  function choose(all: boolean) {
    if (all) return run.setLeftOut(new Set());
    if (everyItem) run.setLeftOut(new Set(items.map(({ id }) => id)));
    choice.open();
  }

  return (
    <SectionCard icon="qr-code-outline" title={t('labels.which')}>
      {first && <LabelPreview face={first} stock={run.stock} />}
      <RadioGroup
        hideLabel
        label={t('labels.which')}
        value={everyItem}
        onChange={choose}
        disabled={items.length === 0}
        options={[
          {
            value: true,
            label: t('labels.everyItem'),
            caption: t('labels.count', { count: items.length }),
          },
          {
            value: false,
            label: t('labels.someItems'),
            caption: everyItem
              ? t('labels.someItemsHint')
              : t('labels.chosen', { count: run.faces.length - run.spares }),
          },
        ]}
      />
      <Row gap="md">
        <Column fill>
          <Text weight="medium">{t('labels.spares')}</Text>
          <Caption>{t('labels.sparesHint')}</Caption>
        </Column>
        <QuantityStepper
          name={t('labels.spares')}
          value={run.spares}
          min={0}
          max={MOST_SPARES}
          onChange={run.setSpares}
        />
      </Row>
      {choice.isOpen && <ItemChoiceSheet items={items} run={run} onClose={choice.close} />}
    </SectionCard>
  );
}
