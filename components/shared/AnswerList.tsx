import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui/Layout';
import { space } from '@/constants/spacing';
import type { RailResult } from '@/hooks/useRailQuery';
import type { Provenance } from '@/src/domain/records/reply';
import { DataNotices } from './DataNotices';
import { NoAnswer } from './NoAnswer';

const LOADING_ROWS = [112, 112, 112];

interface Props<Row> {
  result: RailResult<Provenance>;
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  /** Stays above the rows. */
  columnHeads?: ReactElement;
  footer?: ReactElement;
  /** For an answer with no rows. */
  whenEmpty?: ReactElement;
}

/** A query's answer as a list that mounts only the rows near the view. Needs `scroll={false}`. */
export function AnswerList<Row>({ result, rows, keyOf, renderRow, ...parts }: Props<Row>) {
  const hasRows = rows.length > 0;
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <SectionList
      testID="answer-list"
      tabIndex={0}
      sections={hasRows ? [{ data: rows }] : []}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      renderSectionHeader={() => parts.columnHeads ?? null}
      stickySectionHeadersEnabled={Boolean(parts.columnHeads)}
      initialNumToRender={8}
      maxToRenderPerBatch={3}
      windowSize={9}
      refreshing={result.isRefreshing}
      onRefresh={result.refresh}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <DataNotices result={result} />
          {parts.header}
        </Column>
      }
      ListEmptyComponent={
        result.data ? parts.whenEmpty : <NoAnswer result={result} skeletonHeights={LOADING_ROWS} />
      }
      ListFooterComponent={hasRows ? parts.footer : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  header: { paddingBottom: space.md },
});
