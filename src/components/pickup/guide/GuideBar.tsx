import { nextTask } from '../../../../domain/field/guide';
import { linesOf } from '../../../../domain/field/lines';
import { radius, space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLayout } from '../../../hooks/useLayout';
import { Column, Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { AbsentSheet } from '../scan/AbsentSheet';
import type { ShownLine } from '../scan/ScanStep';
import type { GuidedProps } from '../StepProps';
import { NextButton } from './NextButton';
import { useTaskWords } from './useTaskWords';
import { useWizardLayout } from '../useWizardLayout';

interface GuideBarProps extends GuidedProps, Pick<ShownLine, 'onShowLine'> {
  /** While the keyboard needs the room. */
  hidden: boolean;
}

/** The next thing to do, and the one tap that leads to it. It stands under every step. */
export function GuideBar({ hidden, onShowLine, ...guided }: GuideBarProps) {
  const { job, phase, guide, step } = guided;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useWizardLayout();
  const { isNarrow } = useLayout();
  const words = useTaskWords(guided);
  const absence = useDisclosure();
  const task = nextTask(guide, step);
  const line = task.kind === 'items' && step === 'scan' ? linesOf(task.items)[0] : undefined;

  const title = line
    ? t(line.room ? 'pickup.guide.scanInRoom' : 'pickup.guide.scan', {
        count: line.left.length,
        name: line.name,
        room: line.room,
      })
    : t(`pickup.tasks.${task.kind}.next`, { count: task.items.length });
  // A wrapping item name would resize the camera between scans.
  const tabletLineCount = line ? 1 : 2;

  return (
    <>
      <Row
        role="region"
        aria-label={t('pickup.guide.title')}
        wrap={isNarrow}
        gap={isNarrow ? 'xs' : 'md'}
        style={[styles.bar, isCompact ? styles.pinned : styles.card, hidden && styles.hidden]}
      >
        {!isCompact && <IconTile icon="compass-outline" size={48} />}
        <Column fill gap="xxs" style={isNarrow && styles.fullWidth}>
          <Text
            variant={isCompact ? 'caption' : 'subtitle'}
            weight={isCompact ? 'bold' : undefined}
            numberOfLines={isCompact ? 3 : tabletLineCount}
          >
            {title}
          </Text>
          {!isCompact && (
            <Caption numberOfLines={2}>
              {line ? t(`pickup.${phase}.absentHint`) : words.detail(task)}
            </Caption>
          )}
        </Column>
        {line && !isCompact && (
          <Button
            size="glove"
            variant="outline"
            label={t(`pickup.${phase}.absent`)}
            onPress={absence.open}
          />
        )}
        <Column style={isNarrow ? styles.fullWidth : styles.next}>
          <NextButton {...guided} task={task} line={line} onShowLine={onShowLine} />
        </Column>
      </Row>
      {absence.isOpen && (
        <AbsentSheet jobId={job.id} phase={phase} items={task.items} onClose={absence.close} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
  pinned: { paddingVertical: space.sm, borderTopWidth: 1 },
  hidden: { display: 'none' },
  fullWidth: { minWidth: '100%' },
  next: { maxWidth: '60%' },
}));
