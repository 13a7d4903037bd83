import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import type { ViewProps } from 'react-native';
import { searchLines, sectionsOf, type Line } from '../../../../domain/field/lines';
import { readLabel } from '../../../../domain/jobs/labels';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { arePropsEquivalent } from '../../primitives/arePropsEquivalent';
import { Row } from '../../primitives/Flex';
import { ListCell } from '../../primitives/ListCell';
import { Caption } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SearchField } from '../../ui/fields/SearchField';
import { GroupLabel } from '../../ui/GroupLabel';
import { Inset } from '../../ui/Inset';
import { DRAW_DISTANCE } from '../../ui/states/PagedList';
import type { ScanTools } from './ErrandSheet';
import { LineRow } from './LineRow';
import { useWizardLayout } from '../useWizardLayout';

interface InventoryPanelProps extends ScanTools, Pick<ViewProps, 'style' | 'children'> {
  lines: readonly Line[];
  onShowLine: (key: string) => void;
}

export const InventoryPanel = memo(function InventoryPanel({
  lines,
  onShowLine,
  style,
  children,
  ...tools
}: InventoryPanelProps) {
  const { phase, scanner, onErrand } = tools;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useWizardLayout();
  const [search, setSearch] = useState('');

  // A keyboard-style scanner types into whichever field has the focus.
  function takeScannedCode() {
    const isTag = lines.some(({ items }) => items.some(({ label }) => label === search));
    if (!isTag && !readLabel(search)) return;
    void scanner.scan(search, 'typed');
    setSearch('');
  }

  return (
    <Card
      role="region"
      aria-label={t('pickup.scan.inventory')}
      padding={isCompact ? 'sm' : 'lg'}
      gap={isCompact ? 'sm' : 'md'}
      style={style}
    >
      {children}
      <Row gap="sm">
        <SearchField
          label={t('pickup.scan.search')}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={takeScannedCode}
          style={styles.search}
        />
        {phase === 'pickup' && (
          <Button
            variant="outline"
            iconOnly
            icon="add"
            label={t('pickup.add.title')}
            onPress={() => onErrand({ kind: 'add', tag: null })}
          />
        )}
      </Row>
      <Inset fill padding={undefined}>
        <LineList {...tools} lines={lines} search={search} onShowLine={onShowLine} />
      </Inset>
    </Card>
  );
}, arePropsEquivalent);

interface LineListProps extends ScanTools, Pick<InventoryPanelProps, 'lines' | 'onShowLine'> {
  search: string;
}

const LineList = memo(function LineList({ lines, search, onShowLine, ...tools }: LineListProps) {
  const { phase } = tools;
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const rows = sectionsOf(searchLines(lines, search)).flatMap((section) => [
    section,
    ...section.lines,
  ]);

  return (
    <FlashList
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(row) => row.key}
      getItemType={(row) => ('lines' in row ? 'heading' : 'line')}
      CellRendererComponent={ListCell}
      renderItem={({ item: row }) =>
        'lines' in row ? (
          <GroupLabel
            title={t(`pickup.${phase}.${row.key}`)}
            caption={format.number(row.count)}
            style={styles.heading}
          />
        ) : (
          <LineRow {...tools} line={row} onOpen={onShowLine} />
        )
      }
      ListEmptyComponent={
        <Caption align="center" style={styles.empty}>
          {t(lines.length > 0 ? 'common.fields.noMatches' : `pickup.${phase}.noItems`)}
        </Caption>
      }
      // Or the list would follow a finished line down to its new place.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
});

const useStyles = themedStyles(({ colors }) => ({
  search: { flex: 1 },
  heading: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  empty: { padding: space.xl },
}));
