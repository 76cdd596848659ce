import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import type { PageLoader } from '../../../stores/loading/PagedList';
import { SessionLoadStatus } from '../loading/SessionLoadStatus';
import { useIsScreenLive } from '../loading/useIsScreenLive';
import { ListScreen, type ListScreenProps } from './ListScreen';

interface PagedListScreenProps extends Pick<ListScreenProps, 'header' | 'rows'> {
  pages: PageLoader;
}

/** Loads the next of `pages` as the end of the list comes into view. */
export const PagedListScreen = observer(function PagedListScreen({
  pages,
  ...listProps
}: PagedListScreenProps) {
  const isScreenLive = useIsScreenLive();
  useEffect(() => {
    if (isScreenLive) {
      void pages.resumeLoading();
    }
  }, [isScreenLive, pages]);

  const { hasMore, error } = pages;
  const loadNextPage = (): void => void pages.loadNextPage();
  return (
    <ListScreen
      {...listProps}
      // After a failure the changing footer would trigger this again, in an endless loop.
      onEndReached={error === null ? loadNextPage : undefined}
      footer={<SessionLoadStatus isIncomplete={hasMore} error={error} onRetry={loadNextPage} />}
    />
  );
});
