import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect } from 'react';

import { formatErrorMessage } from '../../domain/errorMessage';
import type { Resource } from '../../stores/Resource';
import { Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { LoadingIndicator } from '../../ui/LoadingIndicator';

interface ResourceViewProps<Value> {
  resource: Resource<Value>;
  children: (value: Value) => ReactNode;
}

/** Loads `resource`, and shows its progress, its error with Retry, and its value. */
export const ResourceView = observer(function ResourceView<Value>({
  resource,
  children,
}: ResourceViewProps<Value>) {
  useEffect(() => {
    void resource.loadValue();
  }, [resource]);

  const { value, error } = resource;
  return (
    <>
      {error !== null && (
        <ErrorBanner message={formatErrorMessage(error)}>
          <Button variant="secondary" label="Retry" onPress={() => void resource.loadValue()} />
        </ErrorBanner>
      )}
      {value === null && error === null && <LoadingIndicator />}
      {value !== null && children(value)}
    </>
  );
});
