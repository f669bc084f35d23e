import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../theme/metrics';
import CardSlice from './CardSlice';
import Column from './Column';
import OfflineBanner from './OfflineBanner';
import Pending, { isWithheld } from './Pending';
import usePullToRefresh from './usePullToRefresh';

/** The items of a list query, paged or not. The last ones stay while a new search loads. */
export function itemsOf(query) {
  const data = query.isError ? query.currentData : query.data;
  if (!data || isWithheld(query)) return undefined;

  return data.pages ? data.pages.flatMap(page => page.items) : data.items;
}

/** The props of a searched List. A list that is all here is searched on the phone, so also offline. */
export const narrowed = ({ whole, searched, matches }) =>
  whole.currentData && !whole.hasNextPage
    ? { query: whole, items: itemsOf(whole)?.filter(matches) }
    : { query: searched };

const renderScrollView = props => <KeyboardAwareScrollView {...props} />;

/** A virtualised list that pages its `query`. With `joined`, its rows share one card. */
export default function List({
  query = {},
  items = itemsOf(query),
  renderItem,
  joined,
  banner = <OfflineBanner />,
  header,
  empty,
  clearance = GUTTER,
}) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();

  const renderRow = ({ item, index }) =>
    joined ? (
      <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </CardSlice>
    ) : (
      <View style={!item.hasOwnSpacing && styles.spaced}>
        {renderItem(item)}
      </View>
    );

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      onEndReached={loadMore}
      windowSize={7}
      renderScrollComponent={renderScrollView}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"

      contentContainerStyle={[
        styles.content,
        { paddingBottom: clearance + bottom },
      ]}
      ListHeaderComponent={
        <Column style={styles.spaced}>
          {banner}
          {header}
        </Column>
      }
      ListEmptyComponent={items ? empty : <Pending query={query} />}
      ListFooterComponent={
        items && query.hasNextPage ? <Pending query={query} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4 },
  spaced: { paddingBottom: GAP },
});
