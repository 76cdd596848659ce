import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import {
  CONNECTION_RESTRICTIONS,
  type WriterRole,
} from '../../../domain/connection/writeRestriction';
import { formatWriteErrorMessage } from '../../../domain/errors/errorMessage';
import type { Resource } from '../../../stores/loading/Resource';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ErrorBanner } from '../../../ui/ErrorBanner';
import { RestrictionNote } from '../../../ui/RestrictionNote';
import { Sheet } from '../../../ui/Sheet';
import { useSessionStores } from '../storeContexts';
import { useAsyncAction } from '../useAsyncAction';
import { SheetResourceStatus } from './SheetResourceStatus';
import { useWriteRestriction } from './useWriteRestriction';

interface ConfirmationSheetProps {
  title: string;
  requiredRole: WriterRole;
  /** The source of old values that polls do not update. Confirm needs its reload to succeed. */
  resource?: Resource<unknown>;
  /** The sources of `warnings`. Confirm waits for their reload, but a failure does not block it. */
  warningResources?: readonly Resource<unknown>[];
  /** Consequences that do not prevent the change. */
  warnings?: readonly (string | null)[];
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
  warningResources = [],
  warnings = [],
  restriction: changeRestriction = null,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps) {
  const { controller } = useSessionStores();
  const resources = resource ? [resource, ...warningResources] : warningResources;
  const isOutdated = resources.some(({ isLoading }) => isLoading) || Boolean(resource?.error);
  const areWarningsIncomplete = warningResources.some(({ error }) => error !== null);
  const restriction =
    useWriteRestriction(requiredRole) ??
    (isOutdated ? CONNECTION_RESTRICTIONS.connecting : changeRestriction);
  const write = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  // A request in flight cannot be recalled, so the sheet stays open to show its outcome.
  function closeUnlessSending(): void {
    if (!write.isRunning) {
      onClose();
    }
  }

  return (
    <Sheet title={title} subtitle={controller.name} onClose={closeUnlessSending}>
      {children}
      {warnings.map(
        (warning) =>
          warning !== null && <Banner key={warning} severity="warning" title={warning} />,
      )}
      {areWarningsIncomplete && (
        <Banner severity="warning" title="The app could not check this change for risks." />
      )}
      {resources.map((reloadedResource, index) => (
        <SheetResourceStatus key={index} resource={reloadedResource} />
      ))}
      {write.error !== null && <ErrorBanner message={formatWriteErrorMessage(write.error)} />}
      <RestrictionNote restriction={restriction} />
      <Button
        label="Confirm"
        isDisabled={restriction !== null}
        isBusy={write.isRunning}
        onPress={write.runAction}
      />
      <Button variant="secondary" label="Cancel" isDisabled={write.isRunning} onPress={onClose} />
    </Sheet>
  );
});
