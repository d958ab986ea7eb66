import type { ComponentProps, ReactElement } from 'react';
import List from '../../../components/List';
import Pending from '../../../components/Pending';
import ScrollablePending from '../../../components/ScrollablePending';
import StaleBanner from '../../common/StaleBanner';

interface Props<Row> {
  what: string;
  query: ComponentProps<typeof Pending>['query'] & {
    hasNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage(): unknown;
  };
  rows: Row[] | undefined;
  renderRow(row: Row): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

export default function PagedList<Row extends { id: string }>({
  what,
  query,
  rows,
  renderRow,
  header,
  empty,
}: Props<Row>) {
  if (!rows) return <ScrollablePending what={what} query={query} />;
  const refreshError = query.isFetchNextPageError ? undefined : query.error;
  return (
    <List
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponent={
        <>
          <StaleBanner error={refreshError} hasCachedData className="pb-3" />
          {header}
        </>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        query.hasNextPage ? (
          <Pending what="the rest" query={{ ...query, refetch: query.fetchNextPage }} />
        ) : null
      }
    />
  );
}
