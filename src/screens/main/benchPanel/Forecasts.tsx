import { observer } from 'mobx-react-lite';

import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { SectionTitle } from '../../../ui/SectionTitle';
import { useSessionStores } from '../../shared/storeContexts';

export const Forecasts = observer(function Forecasts() {
  const { forecastStore } = useSessionStores();
  const { forecasts } = forecastStore;
  return (
    forecasts.length > 0 && (
      <>
        <SectionTitle title="Forecasts" />
        <List>
          {forecasts.map(({ subject }) => (
            <ListRow key={subject} title={forecastStore.formatForecastTitle(subject)} />
          ))}
        </List>
      </>
    )
  );
});
