import { useTranslation } from 'react-i18next';
import type { Pace } from '../../../../domain/estimates/rates';
import {
  suggestCrewSize,
  suggestHours,
  suggestTruck,
} from '../../../../domain/estimates/suggestions';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTrucks } from '../../../hooks/useCompany';
import { Column, Row } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';
import { Button } from '../../ui/Button';

interface SuggestionProps {
  cuFt: number;
  pace: Pace;
  /** What the estimate says now, if it can be read. */
  crewSize: number | undefined;
  hours: number | undefined;
  onFollow: () => void;
}

const AT_THE_EDGE = { marginRight: -space.sm };

/** The crew, hours and truck for a volume, with the reasoning. */
export function Suggestion({ cuFt, pace, onFollow, ...current }: SuggestionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const crewSize = suggestCrewSize(cuFt, pace);
  const hours = suggestHours(cuFt, crewSize, pace);
  const fit = suggestTruck(cuFt, useTrucks().data ?? [], pace);
  const plan = {
    crew: t('estimates.price.crewOf', { count: crewSize }),
    hours: format.hours(hours),
  };

  return (
    <Row>
      <Column fill accessible>
        <Caption color="text" weight="medium">
          {fit
            ? t('estimates.suggestion.withTruck', {
                ...plan,
                truck: fit.truck.name,
                count: fit.loads,
              })
            : t('estimates.suggestion.withoutTruck', plan)}
        </Caption>
        <Caption>
          {t('estimates.suggestion.why', {
            pace: format.cuFt(crewSize * pace.cuFtPerMoverHour),
            travel: format.hours(pace.travelHours),
          })}
          {fit &&
            ` ${t('estimates.suggestion.holds', { capacity: format.cuFt(fit.truck.capacityCuFt) })}`}
        </Caption>
      </Column>
      {(current.crewSize !== crewSize || current.hours !== hours) && (
        <Button
          variant="link"
          label={t('estimates.suggestion.use')}
          aria-label={t('estimates.suggestion.useInFull')}
          onPress={onFollow}
          style={AT_THE_EDGE}
        />
      )}
    </Row>
  );
}
