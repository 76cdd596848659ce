import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { summarizeRun } from '../../../domain/run/runFormat';
import type { RunRecord } from '../../../domain/run/runRecord';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { PagedListScreen } from '../layout/PagedListScreen';
import { useSessionStores } from '../storeContexts';

interface RunListScreenProps {
  header?: ReactNode;
  /** Returns why `run` cannot be selected, or null. */
  getRestriction?: (run: RunRecord) => string | null;
  onSelect: (run: RunRecord) => void;
}

/** A screen that lists the controller's runs, newest first. */
export const RunListScreen = observer(function RunListScreen({
  header,
  getRestriction,
  onSelect,
}: RunListScreenProps) {
  const pages = useSessionStores().runRecordStore.runs;

  return (
    <PagedListScreen
      pages={pages}
      header={
        <>
          {header}
          {pages.items.length === 0 && !pages.hasMore && (
            <Text color="secondaryText">
              No runs yet. Each run that you start will be listed here.
            </Text>
          )}
        </>
      }
      rows={pages.items.map((run) => {
        const restriction = getRestriction?.(run) ?? null;
        return (
          <List key={run.id}>
            <ListRow
              title={run.name}
              detail={[summarizeRun(run), restriction].filter(Boolean).join('\n')}
              onPress={restriction === null ? () => onSelect(run) : undefined}
            />
          </List>
        );
      })}
    />
  );
});
