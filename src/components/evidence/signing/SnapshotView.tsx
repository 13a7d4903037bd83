import { useMemo } from 'react';
import { FlatList } from 'react-native';
import {
  editNote,
  letterheadLines,
  type Part,
  type Snapshot,
  type Stated,
} from '../../../../domain/paperwork/snapshot';
import { radius, space } from '../../../constants/tokens';
import { themedStyles } from '../../../hooks/themedStyles';
import { Column, Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';

type Block = Part | { type: 'row'; columns: string[]; cells: string[] };

/** An inventory can have thousands of rows, so each is a block of the list. */
const blocksOf = (part: Part): Block[] =>
  part.type === 'items'
    ? [part, ...part.rows.map((cells) => ({ type: 'row' as const, columns: part.columns, cells }))]
    : [part];

function Statement({ stated, small }: { stated: Stated; small: boolean }) {
  const styles = useStyles();
  const note = editNote(stated);
  return (
    <Column style={small ? styles.across : styles.stated}>
      <Caption>{stated.label}</Caption>
      <Text variant={small ? 'caption' : stated.strong ? 'title' : 'body'}>{stated.value}</Text>
      {note && <Caption color="warning">{note}</Caption>}
    </Column>
  );
}

function BlockView({ block }: { block: Block }) {
  const styles = useStyles();
  if (block.type === 'row') {
    const [number, name, ...rest] = block.cells;
    const details = rest.flatMap((cell, index) =>
      cell ? `${block.columns[index + 2]}: ${cell}` : [],
    );
    return (
      <Row gap="md" align="start" style={styles.row}>
        <Text color="supporting" align="right" tabular style={styles.number}>
          {number}
        </Text>
        <Column fill>
          <Text weight="medium">{name}</Text>
          <Caption>{details.join(' · ')}</Caption>
        </Column>
      </Row>
    );
  }
  return (
    <Column gap="sm" style={styles.part}>
      <Text variant="subtitle" heading={3}>
        {block.title}
      </Text>
      {block.type === 'text' && <Text>{block.text}</Text>}
      {'fields' in block && (
        <Row wrap gap="md" align="start">
          {block.fields.map((stated) => (
            <Statement key={stated.label} stated={stated} small={block.type === 'legend'} />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** A document on the screen, word for word as it is signed and printed. */
export function SnapshotView({ snapshot }: { snapshot: Snapshot }) {
  const styles = useStyles();
  const blocks = useMemo(
    () =>
      [
        ...snapshot.parts,
        { type: 'text' as const, title: 'Signatures', text: snapshot.statement },
      ].flatMap(blocksOf),
    [snapshot],
  );
  return (
    <FlatList
      role="document"
      aria-label={snapshot.title}
      tabIndex={0}
      data={blocks}
      initialNumToRender={30}
      renderItem={({ item }) => <BlockView block={item} />}
      ListHeaderComponent={
        <Column>
          <Text variant="title" heading={2}>
            {snapshot.letterhead.name}
          </Text>
          <Caption>{letterheadLines(snapshot.letterhead).join('\n')}</Caption>
        </Column>
      }
      style={styles.paper}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  paper: {
    flex: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  content: { padding: space.lg },
  part: {
    marginTop: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  stated: { flexGrow: 1, width: '47%', minWidth: 200 },
  across: { width: '100%' },
  row: { paddingTop: space.sm },
  number: { minWidth: space.xxl, flexShrink: 0 },
}));
