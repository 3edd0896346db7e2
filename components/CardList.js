import { SectionList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import useFocusedInputScroll from '../hooks/useFocusedInputScroll';
import useRefreshControl from '../hooks/useRefreshControl';
import { colors, radii, spacing } from '../styles/theme';
import Button from './Button';
import Divider from './Divider';
import Text from './Text';

function PagingFooter({ query }) {
  if (query?.isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" />;
  if (!query?.isFetchNextPageError) return null;
  return <Button variant="link" label="Load more" onPress={() => query.fetchNextPage()} />;
}

/**
 * A virtualised list that draws each of `sections` ({title?, data}) as one card. Items need an `id`.
 * `pagedQuery` is an infinite query, whose next page loads near the end of the list.
 */
export default function CardList({
  sections,
  renderRow,
  header,
  footer,
  emptyState,
  pagedQuery,
  onRefresh,
}) {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useFocusedInputScroll();

  function loadNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetching && !pagedQuery.isFetchNextPageError) {
      pagedQuery.fetchNextPage();
    }
  }

  function renderItem({ item, index, section }) {
    const isLast = index === section.data.length - 1;
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
        {renderRow(item)}
        {!isLast && <Divider />}
      </View>
    );
  }

  function renderSectionHeader({ section }) {
    if (!section.title) return null;
    return (
      <Text role="heading" variant="caption" color="textSecondary" style={styles.sectionTitle}>
        {section.title}
      </Text>
    );
  }

  return (
    <View style={styles.list}>
      <SectionList
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <>
            <PagingFooter query={pagedQuery} />
            {footer}
          </>
        }
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        {...scrollProps}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of Screen, so that the scroll indicator sits at the edge of the display.
  list: { flex: 1, marginHorizontal: -spacing.screen },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.md },
  sectionTitle: { marginTop: spacing.xs, marginBottom: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
