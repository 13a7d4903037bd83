import { useWatch } from 'react-hook-form';
import type { Pace } from '../../../../domain/estimates/rates';
import { typedRatesSchema } from '../../../../domain/estimates/ratesForm';
import { suggestCrewSize, suggestHours } from '../../../../domain/estimates/suggestions';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Columns } from '../../primitives/Columns';
import { Caption } from '../../primitives/Text';
import { FormTextField } from '../../ui/fields/FormFields';
import { Notice } from '../../ui/Notice';
import { SectionCard } from '../../ui/SectionCard';
import type { RatesCardProps } from './RatesCardProps';

const EXAMPLE_CU_FT = 700;

export function PaceCard({ control, onSubmit }: RatesCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const pace = typedRatesSchema.safeParse(useWatch({ control })).data;
  const crewSize = pace && suggestCrewSize(EXAMPLE_CU_FT, pace);

  const field = (name: keyof Pace, suffix: string) => (
    <FormTextField
      {...{ control, name, suffix }}
      label={t(`pricing.pace.${name}.label`)}
      hint={t(`pricing.pace.${name}.hint`)}
      inputMode={name === 'travelHours' ? 'decimal' : 'numeric'}
      onSubmitEditing={onSubmit}
    />
  );

  return (
    <SectionCard icon="bulb-outline" title={t('pricing.pace.title')}>
      <Caption>{t('pricing.pace.hint')}</Caption>
      <Columns>
        {field('smallestCrew', t('estimates.price.movers'))}
        {field('cuFtPerMover', t('common.units.cuFt'))}
      </Columns>
      <Columns>
        {field('cuFtPerMoverHour', t('common.units.cuFt'))}
        {field('travelHours', t('common.units.hours'))}
        {field('truckFillPct', '%')}
      </Columns>
      {pace && crewSize ? (
        <Notice
          tone="neutral"
          message={t('pricing.pace.example', {
            volume: format.cuFt(EXAMPLE_CU_FT),
            crew: t('estimates.price.crewOf', { count: crewSize }),
            hours: format.hours(suggestHours(EXAMPLE_CU_FT, crewSize, pace)),
          })}
        />
      ) : null}
    </SectionCard>
  );
}
