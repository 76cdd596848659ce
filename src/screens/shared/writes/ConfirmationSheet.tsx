import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { CONNECTION_RESTRICTIONS } from '../../../domain/connection/writeRestriction';
import type { Resource } from '../../../stores/loading/Resource';
import type { WriteOperation } from '../../../stores/writes/WriteOperation';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { RestrictionNote } from '../../../ui/RestrictionNote';
import { Sheet } from '../../../ui/Sheet';
import { useSessionStores } from '../storeContexts';
import { SheetResourceStatus } from './SheetResourceStatus';
import { useConfirmation } from './useConfirmation';
import { useWriteRestriction } from './useWriteRestriction';

interface ConfirmationSheetProps {
  title: string;
  operation: WriteOperation;
  /** The source of old values that polls do not update. Confirm needs its reload to succeed. */
  resource?: Resource<unknown>;
  /** The sources of `warnings`. Confirm waits for their reload, but a failure does not block it. */
  warningResources?: readonly Resource<unknown>[];
  /** Consequences that do not prevent the change. */
  warnings?: readonly (string | null)[];
  /** Why this particular change cannot be sent. */
  restriction?: string | null;
  /** Also called if the controller confirms the change after the sheet has closed. */
  onApplied?: () => void;
  onClose: () => void;
  /** Describes the change, usually as old and new values. */
  children: ReactNode;
}

/** The one way in which a change to the process or to controller settings is sent. */
export const ConfirmationSheet = observer(function ConfirmationSheet({
  title,
  operation,
  resource,
  warningResources = [],
  warnings = [],
  restriction: changeRestriction = null,
  onApplied,
  onClose,
  children,
}: ConfirmationSheetProps) {
  const { controller } = useSessionStores();
  const resources = resource ? [resource, ...warningResources] : warningResources;
  const lacksCurrentValues =
    resources.some(({ isLoading }) => isLoading) || Boolean(resource?.error);
  const areWarningsIncomplete = warningResources.some(({ error }) => error !== null);
  const restriction =
    useWriteRestriction(operation.action) ??
    (lacksCurrentValues ? CONNECTION_RESTRICTIONS.connecting : changeRestriction);
  const { confirmWrite, cancelWrite, isSending, problem } = useConfirmation(
    operation,
    onApplied,
    onClose,
  );

  return (
    <Sheet title={title} subtitle={controller.name} onClose={cancelWrite}>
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
      {problem && <Banner {...problem} />}
      <RestrictionNote restriction={restriction} />
      <Button
        label="Confirm"
        isDisabled={restriction !== null}
        isBusy={isSending}
        onPress={confirmWrite}
      />
      <Button variant="secondary" label="Cancel" isDisabled={isSending} onPress={cancelWrite} />
    </Sheet>
  );
});
