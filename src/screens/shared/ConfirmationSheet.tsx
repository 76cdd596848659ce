import { observer } from 'mobx-react-lite';
import { type ReactNode, useLayoutEffect } from 'react';

import { formatWriteErrorMessage } from '../../domain/errorMessage';
import type { WriterRole } from '../../domain/writeRestriction';
import type { Resource } from '../../stores/Resource';
import { Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { RestrictionNote } from '../../ui/RestrictionNote';
import { Sheet } from '../../ui/Sheet';
import { LoadStatus } from './LoadStatus';
import { useSessionStores } from './storeContexts';
import { useAsyncAction } from './useAsyncAction';
import { useWriteRestriction } from './useWriteRestriction';

interface ConfirmationSheetProps {
  title: string;
  requiredRole: WriterRole;
  /** The source of old values that polls do not update. Confirm waits until it is reloaded. */
  resource?: Resource<unknown>;
  /** Why this particular change cannot be sent. */
  restriction?: string | null;
  /** Sends the write. The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
  /** Describes the change, usually as old and new values. */
  children: ReactNode;
}

/** The one way in which a change to the process or to controller settings is sent. */
export const ConfirmationSheet = observer(function ConfirmationSheet({
  title,
  requiredRole,
  resource,
  restriction: changeRestriction = null,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps) {
  const { controller } = useSessionStores();
  const writeRestriction = useWriteRestriction(requiredRole);
  const restriction = writeRestriction ?? changeRestriction;
  const write = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  useLayoutEffect(() => {
    if (writeRestriction === null) {
      void resource?.loadValue();
    }
  }, [resource, writeRestriction]);
  const isResourceOutdated =
    resource !== undefined && (resource.isLoading || resource.error !== null);

  // A request in flight cannot be recalled, so the sheet stays open to show its outcome.
  function closeUnlessSending(): void {
    if (!write.isRunning) {
      onClose();
    }
  }

  return (
    <Sheet title={title} subtitle={controller.name} onClose={closeUnlessSending}>
      {children}
      {resource && (
        <LoadStatus
          isIncomplete={resource.isLoading}
          error={resource.error}
          onRetry={() => void resource.loadValue()}
        />
      )}
      {write.error !== null && <ErrorBanner message={formatWriteErrorMessage(write.error)} />}
      <RestrictionNote restriction={restriction} />
      <Button
        label="Confirm"
        isDisabled={restriction !== null || isResourceOutdated}
        isBusy={write.isRunning}
        onPress={write.runAction}
      />
      <Button variant="secondary" label="Cancel" isDisabled={write.isRunning} onPress={onClose} />
    </Sheet>
  );
});
