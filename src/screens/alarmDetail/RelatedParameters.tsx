import { observer } from 'mobx-react-lite';

import { formatRelatedReading, RELATED_KEYS } from '../../domain/alarms/relatedParameters';
import type { ParameterKey } from '../../domain/parameters/parameter';
import { formatOutput, MODE_LABELS } from '../../domain/parameters/parameterFormat';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { useSessionNavigation } from '../routes';
import { useSessionStores } from '../shared/storeContexts';

/** Live rows for a parameter and those related to it. Each opens its control. */
export const RelatedParameters = observer(function RelatedParameters({
  parameterKey,
}: {
  parameterKey: ParameterKey;
}) {
  const navigation = useSessionNavigation();
  const { parameterStore } = useSessionStores();
  const parameters = [parameterKey, ...RELATED_KEYS[parameterKey]].flatMap(
    (key) => parameterStore.findParameter(key) ?? [],
  );

  return (
    <>
      <SectionTitle title="Right now" />
      <List>
        {parameters.map((parameter) => (
          <ListRow
            key={parameter.key}
            title={parameter.label}
            value={formatRelatedReading(parameter)}
            detail={`${MODE_LABELS[parameter.mode]} · ${formatOutput({ ...parameter, outputLabel: 'Output' })}`}
            warning={parameterStore.isCurrent(parameter) ? undefined : 'Not up to date'}
            onPress={() => navigation.navigate('ParameterDetail', { parameterKey: parameter.key })}
          />
        ))}
      </List>
    </>
  );
});
