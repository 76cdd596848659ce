import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PagedList } from '../../stores/PagedList';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { SPACING } from '../../ui/theme';
import { LoadStatus } from './LoadStatus';
import { SessionBanners } from './SessionBanners';
import { useIsScreenLive } from './useReloadWhenLive';

interface PagedListScreenProps<Item extends { id: string }> {
  pages: PagedList<Item>;
  /** Elements with unique keys. Only those near the viewport are mounted. */
  rows: readonly ReactElement[];
}

/** A virtualised screen that loads the next of `pages` as its end comes into view. */
export const PagedListScreen = observer(function PagedListScreen<Item extends { id: string }>({
  pages,
  rows,
}: PagedListScreenProps<Item>) {
  const isScreenLive = useIsScreenLive();
  useEffect(() => {
    if (isScreenLive) {
      void pages.resumeLoading();
    }
  }, [isScreenLive, pages]);

  const { hasMore, error } = pages;
  return (
    <ScreenFrame banner={<SessionBanners />}>
      {(scrollProps) => (
        <FlatList
          {...scrollProps}
          role="list"
          data={rows}
          renderItem={renderRow}
          // After a failure the changing footer would trigger this again, in an endless loop.
          onEndReached={error === null ? () => void pages.loadNextPage() : null}
          ListFooterComponent={
            <LoadStatus
              isIncomplete={hasMore}
              error={error}
              onRetry={() => void pages.loadNextPage()}
            />
          }
        />
      )}
    </ScreenFrame>
  );
});

function renderRow({ item }: { item: ReactElement }): ReactElement {
  return <View style={styles.row}>{item}</View>;
}

const styles = StyleSheet.create({
  row: { gap: SPACING.medium, paddingBottom: SPACING.small },
});
