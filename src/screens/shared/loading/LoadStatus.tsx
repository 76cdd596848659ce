import type { ReactNode } from 'react';

import { formatErrorMessage } from '../../../domain/errors/errorMessage';
import { Button } from '../../../ui/Button';
import { ErrorBanner } from '../../../ui/ErrorBanner';
import { LoadingIndicator } from '../../../ui/LoadingIndicator';

export interface LoadStatusProps {
  /** Whether data is still to come. */
  isIncomplete: boolean;
  error: unknown;
  onRetry: () => void;
}

export function LoadStatus({ isIncomplete, error, onRetry }: LoadStatusProps): ReactNode {
  if (error === null) {
    return isIncomplete && <LoadingIndicator />;
  }
  return (
    <ErrorBanner message={formatErrorMessage(error)}>
      <Button variant="secondary" label="Retry" onPress={onRetry} />
    </ErrorBanner>
  );
}
