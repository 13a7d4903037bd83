import type { PropsWithChildren } from 'react';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { VoidsSignatures } from '../../evidence/VoidsSignatures';
import { Column, Row } from '../../primitives/Flex';
import { Figure } from '../../ui/Figure';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { useTaskWords } from '../guide/useTaskWords';
import type { GuidedProps } from '../StepProps';

/** `children` are placed beside the count, above any warning. */
export function ScanProgress({
  small,
  children,
  ...guided
}: PropsWithChildren<GuidedProps & { small?: boolean }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useTaskWords(guided);
  const { counts, advice } = guided.guide;
  // By Review, the goods that these concern are on the truck.
  const warnings = advice.filter(({ kind }) => kind === 'overCapacity' || kind === 'renumbered');

  return (
    <Column gap="sm">
      <Row gap="md" align="start">
        <Column fill gap="sm">
          <Figure
            small={small}
            value={t('pickup.scan.count', {
              done: format.number(counts.scanned),
              total: format.number(counts.items),
            })}
            unit={t(`pickup.${guided.phase}.countUnit`)}
          />
          <ProgressBar
            label={t(`pickup.${guided.phase}.itemsScanned`)}
            value={counts.scanned}
            pending={counts.absent}
            max={counts.items}
            color={counts.left === 0 ? 'success' : 'brand'}
          />
        </Column>
        {children}
      </Row>
      {warnings.map((task) => (
        <Notice
          key={task.kind}
          tone="warning"
          title={words.problem(task)}
          message={words.detail(task)}
        />
      ))}
      <VoidsSignatures job={guided.job} phase={guided.phase} />
    </Column>
  );
}
