import type { ViewProps } from 'react-native';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Column } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';
import { ChecklistCard } from '../../ui/ChecklistCard';
import { FinishButton } from '../FinishButton';
import type { GuidedProps } from '../StepProps';
import { useStepRows } from './useStepRows';

export function StepsCard({ style, ...guided }: GuidedProps & Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { blockers, counts } = guided.guide;
  const signatures = t('pickup.needs.signatures', { count: 2 - counts.signatures });
  const wording = {
    arrival: t('pickup.needs.arrival'),
    idFront: t('pickup.needs.id'),
    idName: t('pickup.needs.id'),
    items: t('pickup.needs.items', { count: counts.left }),
    hours: t('pickup.needs.hours'),
    customerSignature: signatures,
    crewSignature: signatures,
  };
  const needs = [...new Set(blockers.map(({ kind }) => wording[kind]))];

  return (
    <ChecklistCard title={t('pickup.stepsTitle')} steps={useStepRows(guided)} style={style}>
      <Column gap="sm">
        {needs.length > 0 && (
          <Caption align="center">{t('pickup.needs.all', { list: format.list(needs) })}</Caption>
        )}
        <FinishButton {...guided} />
      </Column>
    </ChecklistCard>
  );
}
