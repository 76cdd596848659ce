import { observer } from 'mobx-react-lite';

import type { Resource } from '../../../stores/loading/Resource';
import { SessionLoadStatus } from './SessionLoadStatus';
import { useReloadWhenLive } from './useReloadWhenLive';

/** Keeps all `resources` loaded, and shows one progress indicator or error for them. */
export const ResourceGroupStatus = observer(function ResourceGroupStatus({
  resources,
}: {
  resources: readonly Resource<unknown>[];
}) {
  return (
    <>
      {resources.map((resource, index) => (
        <ResourceLoader key={index} resource={resource} />
      ))}
      <SessionLoadStatus
        isIncomplete={resources.some(({ value }) => value === null)}
        error={resources.find(({ error }) => error !== null)?.error ?? null}
        onRetry={() => resources.forEach((resource) => void resource.loadValue())}
      />
    </>
  );
});

const ResourceLoader = observer(function ResourceLoader({
  resource,
}: {
  resource: Resource<unknown>;
}) {
  useReloadWhenLive(resource);
  return null;
});
