import type { ComponentProps, ReactElement } from 'react';
import List from '../../../components/List';
import Pending from '../../../components/Pending';

interface Props<Row> {
  what: string;
  query: ComponentProps<typeof Pending>['query'] & {
    hasNextPage: boolean;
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
  if (!rows) return <Pending what={what} query={query} />;
  return (
    <List
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={
        query.hasNextPage ? (
          <Pending what="the rest" query={{ ...query, refetch: query.fetchNextPage }} />
        ) : null
      }
    />
  );
}
