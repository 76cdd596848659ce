import { observer } from 'mobx-react-lite';

import { Banner } from '../../ui/Banner';
import { useSessionStores } from '../shared/storeContexts';

export const ForecastNotice = observer(function ForecastNotice() {
  const { forecastStore } = useSessionStores();
  return forecastStore.dueForecasts.map(({ subject }) => (
    <Banner key={subject} severity="warning" title={forecastStore.formatForecastTitle(subject)} />
  ));
});
