import { heights, radius, space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Caption } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { Card } from '../../ui/Card';
import { StateDisc } from '../../ui/StateDisc';
import type { GuidedProps } from '../StepProps';
import { useStepRows } from './useStepRows';

/** The steps in a row, for a tablet held upright. */
export function StepStrip(guided: GuidedProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      role="region"
      aria-label={t('pickup.stepsTitle')}
      gap="xs"
      padding="xs"
      style={styles.strip}
    >
      {useStepRows(guided).map(({ title, state, current, onPress }, index) => (
        <Touchable
          key={title}
          aria-label={`${title}, ${t(`common.checklist.${state}`)}`}
          aria-current={current}
          onPress={onPress}
          style={[styles.step, current && styles.current]}
        >
          <StateDisc
            state={current && state !== 'done' ? 'current' : state}
            number={index + 1}
            size={28}
          />
          <Caption color="text" weight={current ? 'bold' : 'medium'} align="center">
            {title}
          </Caption>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, fills }) => ({
  strip: { flexDirection: 'row', marginHorizontal: space.lg, marginTop: space.md },
  step: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    minHeight: heights.glove,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.brand, backgroundColor: fills.accent },
}));
