import { observer } from 'mobx-react-lite';

import { ALARM_TYPES } from '../../domain/alarms/alarm';
import { ALARM_LABELS } from '../../domain/parameters/parameterFormat';
import { ButtonRow } from '../../ui/ButtonRow';
import { FilterPicker } from '../../ui/FilterPicker';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { useSessionStores } from '../shared/storeContexts';

export const HistoryHeader = observer(function HistoryHeader() {
  const { alarmHistoryStore, parameterStore } = useSessionStores();
  const { alarms, filter, pages } = alarmHistoryStore;
  const isFiltered = filter.parameterKey !== undefined || filter.type !== undefined;
  return (
    <>
      <SectionTitle title="History" />
      <ButtonRow>
        <FilterPicker
          title="Filter by parameter"
          unfilteredLabel="All parameters"
          options={parameterStore.descriptors.map(({ key, label }) => ({ value: key, label }))}
          selectedValue={filter.parameterKey}
          onSelect={(parameterKey) => alarmHistoryStore.setFilter({ ...filter, parameterKey })}
        />
        <FilterPicker
          title="Filter by type"
          unfilteredLabel="All types"
          options={ALARM_TYPES.map((type) => ({ value: type, label: ALARM_LABELS[type] }))}
          selectedValue={filter.type}
          onSelect={(type) => alarmHistoryStore.setFilter({ ...filter, type })}
        />
      </ButtonRow>
      {alarms.length === 0 && !pages.hasMore && (
        <List>
          <ListRow
            title="No alarms"
            detail={
              isFiltered ? 'Change the filters to see others.' : 'Every alarm will be listed here.'
            }
          />
        </List>
      )}
    </>
  );
});
