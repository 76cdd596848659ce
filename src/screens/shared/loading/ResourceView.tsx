import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { Resource } from '../../../stores/loading/Resource';
import { SessionLoadStatus } from './SessionLoadStatus';
import { useReloadWhenLive } from './useReloadWhenLive';

interface ResourceViewProps<Value> {
  resource: Resource<Value>;
  /** Whether it also changes without a new settings version. */
  isVolatile?: boolean;
  children: (value: Value) => ReactNode;
}

/** Keeps a session's `resource` loaded, and shows its progress, its error with Retry, and its value. */
export const ResourceView = observer(function ResourceView<Value>({
  resource,
  isVolatile,
  children,
}: ResourceViewProps<Value>) {
  useReloadWhenLive(resource, isVolatile);
  const { value, error } = resource;

  return (
    <>
      <SessionLoadStatus
        isIncomplete={value === null}
        error={error}
        onRetry={() => void resource.loadValue()}
      />
      {value !== null && children(value)}
    </>
  );
});
