import { useState } from 'react';
import { isAccountedFor } from '../../../../domain/field/handling';
import { workOf } from '../../../../domain/field/work';
import type { LadingField } from '../../../../domain/paperwork/ladingForm';
import { standingSignatures } from '../../../../domain/paperwork/signedDocument';
import type { Unsettled } from '../../../../domain/paperwork/toSign';
import { valuationOf } from '../../../../domain/paperwork/valuation';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { StepProps } from '../../pickup/StepProps';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SectionCard } from '../../ui/SectionCard';
import { ValuationChoice } from '../paperwork/ValuationChoice';

const NAMES_SHOWN = 3;

interface BeforeSigningProps extends StepProps {
  unsettled: Unsettled[];
  invalidFields: LadingField[];
  hasChangedHours: boolean;
}

/** Raises whatever would void a signature, before any pad opens. */
export function BeforeSigning({
  job,
  phase,
  goTo,
  unsettled,
  invalidFields,
  hasChangedHours,
}: BeforeSigningProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const lacksValuation = unsettled.includes('valuation');
  const [lackedValuationOnMount] = useState(lacksValuation);
  // The choice stays editable until the first signature, which a mistaken tap on it would void.
  const showsValuation =
    lacksValuation || (lackedValuationOnMount && standingSignatures(job, phase).length === 0);
  const open = workOf(job, phase).items.filter((item) => !isAccountedFor(item));

  return (
    <>
      {unsettled.includes('items') && (
        <Notice
          tone="warning"
          title={t(`evidence.signing.openItems.${phase}`, { count: open.length })}
          message={t(`evidence.signing.settleItems.${phase}`, {
            names: format.list([...new Set(open.map(({ name }) => name))], NAMES_SHOWN),
          })}
          action={{ label: t('evidence.signing.toItems'), onPress: () => goTo('scan') }}
        />
      )}
      {(unsettled.includes('hours') || hasChangedHours) && (
        <Notice
          tone="warning"
          title={t('evidence.signing.openHours')}
          message={t('evidence.signing.settleHours')}
          action={{ label: t('evidence.signing.toHours'), onPress: () => goTo('paperwork') }}
        />
      )}
      {invalidFields.length > 0 && (
        <Notice
          tone="warning"
          title={t('evidence.signing.invalidFields')}
          message={t('evidence.signing.correctFields', {
            names: format.list(
              invalidFields.map((field) => t(`evidence.fields.${field}`)),
              NAMES_SHOWN,
            ),
          })}
          action={{ label: t('evidence.signing.toFields'), onPress: () => goTo('paperwork') }}
        />
      )}
      {showsValuation && (
        <SectionCard icon="shield-checkmark-outline" title={t('evidence.signing.chooseValuation')}>
          <ValuationChoice job={job} />
          {valuationOf(job) === 'full' && !job.pickup.formFields.declaredValue && (
            <Button
              variant="link"
              icon="add"
              label={t('evidence.signing.addDeclaredValue')}
              onPress={() => goTo('paperwork')}
            />
          )}
        </SectionCard>
      )}
    </>
  );
}
