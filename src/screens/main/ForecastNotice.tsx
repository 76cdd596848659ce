import { observer } from 'mobx-react-lite';

import { Banner } from '../../ui/Banner';
import { useSessionStores } from '../shared/storeContexts';

export const ForecastNotice = observer(function ForecastNotice() {
  const { forecastStore } = useSessionStores();
  const lines = forecastStore.dueForecasts.map(({ subject }) =>
    forecastStore.formatForecastTitle(subject),
  );
  return lines.length > 0 && <Banner severity="warning" title={lines.join('\n')} />;
});
