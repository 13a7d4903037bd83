import { ScrollView, type ViewProps } from 'react-native';
import { heights, radius, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { themedStyles } from '../../hooks/themedStyles';
import type { IconName } from '../primitives/Icon';
import { Caption } from '../primitives/Text';
import { ListRow } from './ListRow';
import { ProgressBar } from './ProgressBar';
import { SectionCard } from './SectionCard';
import { StateDisc } from './StateDisc';

export interface ChecklistStep {
  title: string;
  caption?: string;
  state: 'done' | 'pending' | 'blocked';
  /** The step that is open. */
  current?: boolean;
  onPress?: () => void;
}

interface ChecklistCardProps extends Pick<ViewProps, 'children' | 'style'> {
  title: string;
  icon?: IconName;
  steps: readonly ChecklistStep[];
}

/** Given a height, its steps spread out or scroll, and its children stay pinned under them. */
export function ChecklistCard({
  title,
  icon = 'list-outline',
  steps,
  style,
  children,
}: ChecklistCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const done = steps.filter(({ state }) => state === 'done').length;
  const progress = t('common.checklist.progress', { done, total: steps.length });

  return (
    <SectionCard
      icon={icon}
      title={title}
      trailing={<Caption tabular>{progress}</Caption>}
      style={style}
    >
      <ProgressBar label={progress} value={done} max={steps.length} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.steps}
      >
        {steps.map(({ state, current, ...step }, index) => (
          <ListRow
            key={step.title}
            {...step}
            role={step.onPress ? 'button' : 'group'}
            aria-label={[...new Set([step.title, t(`common.checklist.${state}`), step.caption])]
              .filter(Boolean)
              .join(', ')}
            captionColor={state === 'blocked' ? 'danger' : 'supporting'}
            leading={
              <StateDisc
                state={current && state !== 'done' ? 'current' : state}
                number={index + 1}
              />
            }
            selected={current}
            chevron={Boolean(step.onPress) && !current && state !== 'done'}
            style={[styles.step, current && styles.current]}
          />
        ))}
      </ScrollView>
      {children}
    </SectionCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { marginHorizontal: -space.sm },
  steps: { flexGrow: 1, gap: space.xs },
  step: {
    flexGrow: 1,
    minHeight: heights.glove,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.brand },
}));
