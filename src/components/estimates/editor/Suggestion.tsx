import { StyleSheet } from 'react-native';
import type { Pace } from '../../../../domain/estimates/rates';
import {
  suggestCrewSize,
  suggestHours,
  suggestTruck,
} from '../../../../domain/estimates/suggestions';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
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

  const reasons = [
    t('estimates.suggestion.why', {
      pace: format.cuFt(crewSize * pace.cuFtPerMoverHour),
      travel: format.hours(pace.travelHours),
    }),
    fit &&
      t('estimates.suggestion.truck', {
        count: fit.loads,
        truck: fit.truck.name,
        capacity: format.cuFt(fit.truck.capacityCuFt),
      }),
  ];

  return (
    <Column gap="xxs">
      <Row style={styles.plan}>
        <Caption fill color="text" weight="bold">
          {t('estimates.suggestion.plan', plan)}
        </Caption>
        {(current.crewSize !== crewSize || current.hours !== hours) && (
          <Button
            variant="link"
            label={t('estimates.suggestion.use')}
            aria-label={t('estimates.suggestion.useInFull')}
            onPress={onFollow}
            style={styles.use}
          />
        )}
      </Row>
      <Caption>{reasons.filter(Boolean).join(' ')}</Caption>
    </Column>
  );
}

// The link keeps its full target, over the lines around it.
const styles = StyleSheet.create({
  plan: { zIndex: 1 },
  use: { marginVertical: -space.lg, marginHorizontal: -space.sm },
});
