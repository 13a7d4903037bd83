import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { stateOfLine, type Line } from '../../../../domain/field/lines';
import { useConfirm } from '../../../context/DialogProvider';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Text } from '../../primitives/Text';
import { ListRow } from '../../ui/ListRow';
import { CheckRow } from './CheckRow';
import type { ScanTools } from './ErrandSheet';

interface LineRowProps extends ScanTools {
  line: Line;
  onOpen: (key: string) => void;
}

/** Every scan rebuilds all lines, so `line` is compared by value. */
const arePropsEqual = (
  { line: previousLine, ...previous }: LineRowProps,
  { line: nextLine, ...next }: LineRowProps,
) => shallow(previous, next) && isDeepEqual(previousLine.items, nextLine.items);

/** The check ticks the whole line by hand. The rest of the row opens its items. */
export const LineRow = memo(function LineRow({ line, phase, scanner, onOpen }: LineRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { name, room, items, scanned, absent, left } = line;
  const state = stateOfLine(line);
  const isDone = state === 'scanned';

  function standing(): string {
    const [next, another] = left;
    if (next && !another) return t('pickup.itemNumber', { number: next.number });
    if (state === 'left') return t('pickup.scan.left', { count: left.length });
    if (state === 'absent') return t(`pickup.${phase}.absentCount`, { count: absent.length });
    return format.timestamp(line.lastScannedAt);
  }

  async function toggle() {
    if (!isDone) return scanner.tick(line[state]);
    const isMeant = await confirm({
      title: t('pickup.scan.untick.title', { count: scanned.length, name }),
      message: t('pickup.scan.untick.message', { count: scanned.length }),
      confirmLabel: t('pickup.scan.untick.confirm'),
    });
    return isMeant && scanner.undo(scanned);
  }

  return (
    <CheckRow label={[name, room].filter(Boolean).join(', ')} state={state} onToggle={toggle}>
      <ListRow
        title={name}
        caption={[room, standing()].filter(Boolean).join(' · ')}
        trailing={
          <Text
            tabular
            color={isDone ? 'success' : 'supporting'}
            weight={isDone ? 'bold' : 'regular'}
          >
            {t('pickup.scan.count', { done: scanned.length, total: items.length })}
          </Text>
        }
        chevron={false}
        onPress={() => onOpen(line.key)}
        style={styles.words}
      />
    </CheckRow>
  );
}, arePropsEqual);

const styles = StyleSheet.create({ words: { flex: 1, alignSelf: 'stretch', paddingLeft: 0 } });
