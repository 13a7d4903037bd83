import { useEffect, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { useLayout } from '../../hooks/useLayout';
import { useOnceAnswered } from '../../hooks/useOnceAnswered';
import { useSearchEverywhere, type Hit } from '../../hooks/useSearchEverywhere';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Subject } from '../../sync/records';
import { Deferred } from '../primitives/Deferred';
import { Caption } from '../primitives/Text';
import { SearchField } from '../ui/fields/SearchField';
import type { Focusable } from '../ui/fields/TextField';
import { GroupLabel } from '../ui/GroupLabel';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/overlays/Sheet';
import { EmptyState } from '../ui/states/EmptyState';
import { ErrorState } from '../ui/states/ErrorState';
import { Bone, Skeleton } from '../ui/states/Skeleton';
import { HitRow } from './HitRow';

const FIRST_FEW = 3;
const ARROWS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Without a hit, the line that shows the rest of its group. */
interface Line {
  subject: Subject;
  hit?: Hit;
}

export function SearchSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { openTab } = useAppNavigation();
  const [{ q, active, unfolded }, setState] = useState({
    q: '',
    active: 0,
    unfolded: [] as Subject[],
  });
  const found = useSearchEverywhere(q);
  const list = useRef<FlatList<Line>>(null);

  // `autoFocus` waits one frame, which would drop a key typed right after the shortcut.
  const searchField = useRef<Focusable>(null);
  useEffect(() => {
    if (Platform.OS === 'web') queueMicrotask(() => searchField.current?.focus());
  }, []);

  const lines = found.groups.flatMap(({ subject, hits }): Line[] => {
    const all = hits.map((hit) => ({ subject, hit }));
    const isWhole = unfolded.includes(subject) || all.length <= FIRST_FEW + 1;
    return isWhole ? all : [...all.slice(0, FIRST_FEW), { subject }];
  });

  function choose({ subject, hit }: Line) {
    if (!hit) return setState({ q, active, unfolded: [...unfolded, subject] });
    onClose();
    const { id } = hit.record;
    if (subject === 'customer') openTab('Customers', { customerId: id });
    else if (subject === 'job') openTab('Jobs', { jobId: id });
    else openTab('EstimateEditor', { estimateId: id });
  }
  const chooseActive = useOnceAnswered(found, () => lines[active] && choose(lines[active]));

  function move(event: TextInputKeyPressEvent) {
    const step = ARROWS[event.nativeEvent.key];
    if (!step || lines.length === 0) return;
    event.preventDefault();
    const index = (active + step + lines.length) % lines.length;
    setState({ q, active: index, unfolded });
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function withoutLines() {
    if (found.failure) return <ErrorState failure={found.failure} onRetry={found.refresh} />;
    if (found.provisional) {
      return (
        <Skeleton>
          <Bone width={96} />
          <Bone height={48} />
          <Bone height={48} />
        </Skeleton>
      );
    }
    const state = q.trim() ? 'none' : 'start';
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t(`search.${state}.title`)}
        message={t(`search.${state}.message`)}
      />
    );
  }

  return (
    <Sheet
      tall
      immediate
      scroll={false}
      icon="search-outline"
      title={t('search.title')}
      header={
        <SearchField
          ref={searchField}
          autoFocus
          label={t('search.field')}
          value={q}
          busy={found.provisional}
          onChangeText={(typed) => setState({ q: typed, active: 0, unfolded: [] })}
          onKeyPress={move}
          onSubmitEditing={chooseActive}
          blurOnSubmit={false}
        />
      }
      footer={
        isWide && (
          <Caption fill align="center">
            {t('search.keys')}
          </Caption>
        )
      }
      onClose={onClose}
    >
      <Deferred>
        <FlatList
          ref={list}
          data={lines}
          keyExtractor={({ subject, hit }) => hit?.record.id ?? subject}
          renderItem={({ item: line, index }) => {
            const row = {
              selected: index === active,
              chevron: false,
              style: styles.row,
              onPress: () => choose(line),
            };
            return (
              <>
                {line.subject !== lines[index - 1]?.subject && (
                  <GroupLabel title={t(`search.groups.${line.subject}`)} style={styles.group} />
                )}
                {line.hit ? (
                  <HitRow hit={line.hit} {...row} />
                ) : (
                  <ListRow
                    leading={<IconTile tone="neutral" icon="ellipsis-horizontal" round />}
                    title={t(`search.more.${line.subject}`)}
                    {...row}
                  />
                )}
              </>
            );
          }}
          ListEmptyComponent={withoutLines()}
          initialNumToRender={3 * (FIRST_FEW + 1)}
          onScrollToIndexFailed={() => list.current?.scrollToEnd()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.lines}
        />
      </Deferred>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.md },
  group: { paddingTop: space.sm, paddingBottom: space.xs },
  row: { borderRadius: radius.control },
});
