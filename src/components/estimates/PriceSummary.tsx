import type { PropsWithChildren } from 'react';
import type { PriceTerms } from '../../../domain/estimates/estimate';
import type { Fee } from '../../../domain/estimates/fees';
import { priceOf } from '../../../domain/estimates/price';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useLayout } from '../../hooks/useLayout';
import { Divider } from '../primitives/Divider';
import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { Figure } from '../ui/Figure';
import { Inset } from '../ui/Inset';

/** Stands for a figure that rests on something mistyped. */
const UNKNOWN = '—';
const HALF = { flexGrow: 1 };

interface PriceSummaryProps extends PropsWithChildren {
  cuFt: number;
  lbs: number | undefined;
  terms: Omit<PriceTerms, 'binding'> | undefined;
  fees: readonly Fee[];
}

/** The load and the sum behind the total. Children stand under the weight. */
export function PriceSummary({ cuFt, lbs, terms, fees, children }: PriceSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Inset>
      <Row wrap gap="sm">
        <Column accessible style={HALF}>
          <Caption>{t('estimates.price.volume')}</Caption>
          <Figure small value={format.number(cuFt)} unit={t('common.units.cuFt')} />
        </Column>
        <Column accessible style={HALF}>
          <Caption>{t('estimates.price.weight')}</Caption>
          <Figure
            small
            value={lbs === undefined ? UNKNOWN : format.number(lbs)}
            unit={t('common.units.lbs')}
          />
        </Column>
      </Row>
      {children}
      <Divider />
      {terms ? (
        <Charges terms={terms} fees={fees} />
      ) : (
        <Caption>{t('estimates.price.unreadable')}</Caption>
      )}
    </Inset>
  );
}

function Charges({ terms, fees }: { terms: Omit<PriceTerms, 'binding'>; fees: readonly Fee[] }) {
  const { t } = useTranslation();
  const { money, hours, percent } = useFormat();
  const { labor, subtotal, discount } = priceOf(terms);
  const charges = [
    [`${hours(terms.hours)} × ${money(terms.hourlyRate)}`, money(labor)],
    ...fees.map(({ name, amount }) => [name, money(amount)]),
  ];
  if (fees.length === 0) charges.push([t('estimates.price.flatFees'), money(terms.flatFees)]);
  if (terms.discountPct > 0) {
    charges.push(
      [t('estimates.price.subtotal'), money(subtotal)],
      [
        t('estimates.price.discountOf', { percent: percent(terms.discountPct) }),
        `−${money(discount)}`,
      ],
    );
  }
  return (
    <Column gap="xs">
      {charges.map(([what, amount], index) => (
        <Row key={index} accessible gap="md" align="start">
          <Caption fill>{what}</Caption>
          <Caption color="text" weight="medium" tabular>
            {amount}
          </Caption>
        </Row>
      ))}
    </Column>
  );
}

export function PriceTotal({ total, cuFt }: { total: number | undefined; cuFt: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  return (
    <Row
      wrap
      role="status"
      aria-label={t('estimates.price.total')}
      justify="between"
      align="baseline"
    >
      <Row gap="sm" align="baseline">
        <Text variant="subtitle">{t('estimates.price.total')}</Text>
        {!isWide && <Caption tabular>{format.cuFt(cuFt)}</Caption>}
      </Row>
      <Figure value={total === undefined ? UNKNOWN : format.money(total)} />
    </Row>
  );
}
