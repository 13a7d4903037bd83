import { FlashList } from '@shopify/flash-list';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Line } from '../../../../domain/field/lines';
import { space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { ListCell } from '../../primitives/ListCell';
import { Button } from '../../ui/Button';
import { Inset } from '../../ui/Inset';
import { Sheet } from '../../ui/overlays/Sheet';
import { CHECK_ROW_HEIGHT } from './CheckRow';
import type { ScanTools } from './ErrandSheet';
import { ItemRow } from './ItemRow';

interface LineSheetProps extends ScanTools, PropsWithChildren {
  line: Line;
  onClose: () => void;
}

/** A line's items one by one. Its children are sheets that open over it. */
export function LineSheet({ line, onClose, children, ...tools }: LineSheetProps) {
  const { phase, scanner, onErrand } = tools;
  const { t } = useTranslation();
  const rowHeight = CHECK_ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const { name, room, items, scanned, left } = line;
  // Those still to do come first, and no row moves under a finger.
  const [leading] = useState(() => new Set(left.map(({ id }) => id)));
  const rows = [...items].sort((a, b) => Number(leading.has(b.id)) - Number(leading.has(a.id)));
  const progress = t(`pickup.${phase}.progress`, { done: scanned.length, total: items.length });

  async function tickTheRest() {
    if (await scanner.tick(left)) onClose();
  }

  return (
    <Sheet
      icon="cube-outline"
      title={name}
      caption={[room, progress].filter(Boolean).join(' · ')}
      scroll={false}
      onClose={onClose}
      footer={
        left.length > 0 ? (
          <>
            <Button
              fill
              size="glove"
              variant="outline"
              label={t(`pickup.${phase}.absent`)}
              onPress={() => onErrand({ kind: 'absent', items: left, onSaved: onClose })}
            />
            <Button
              fill
              size="glove"
              label={t('pickup.line.tickRest', { count: left.length })}
              onPress={tickTheRest}
            />
          </>
        ) : (
          <Button fill size="glove" label={t('common.actions.done')} onPress={onClose} />
        )
      }
    >
      <Inset padding={undefined} style={[styles.list, { height: rows.length * rowHeight + 2 }]}>
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          CellRendererComponent={ListCell}
          renderItem={({ item }) => <ItemRow {...tools} item={item} />}
        />
      </Inset>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: space.lg, marginBottom: space.lg },
});
