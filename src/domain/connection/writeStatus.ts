import { getRefusal, isApiError } from '../errors/ApiError';
import { formatErrorMessage } from '../errors/errorMessage';
import { convertToSentence, type UserMessage } from '../userMessage';
import { getSessionEndReason } from './sessionEnd';

export type WriteStatus =
  /** From Confirm until the first outcome. */
  | 'pending'
  | 'applied'
  /** Never sent, or refused by the controller. */
  | 'rejected'
  /** Sent, and the controller could not be read back. */
  | 'unknown'
  /** Sent, and the controller reports another state. */
  | 'notApplied'
  /** A repeated Confirm got the stored response to an earlier one, and had no effect. */
  | 'appliedEarlier';

export interface WriteDescription {
  controllerName: string;
  setting: string;
  valueText: string;
  status: WriteStatus;
  error: unknown;
}

/** After a refused token or a proxy's refusal, an earlier attempt may have been applied. */
export function isWriteRejected(error: unknown): boolean {
  return (
    isApiError(error, 'notSent') ||
    (Boolean(getRefusal(error)?.code) && getSessionEndReason(error) === null)
  );
}

export function formatWriteStatus({
  controllerName,
  setting,
  valueText,
  status,
  error,
}: WriteDescription): Required<UserMessage> {
  const change = `${setting}: ${valueText}.`;
  const cause = formatErrorMessage(error);
  switch (status) {
    case 'pending':
    case 'unknown':
      return {
        title: 'The change is not confirmed',
        detail: `${change} The app does not know yet whether ${controllerName} applied it.`,
      };
    case 'applied':
      return {
        title: 'The change was applied',
        detail: `${change} ${controllerName} has now confirmed it.`,
      };
    case 'appliedEarlier':
      return {
        title: 'The change was not repeated',
        detail: `${change} ${controllerName} had already applied your earlier attempt.`,
      };
    case 'notApplied':
      return {
        title: 'The change was not applied',
        detail: `${change} ${controllerName} does not show this change. ${isApiError(error, 'refused') ? convertToSentence(cause.title) : 'Try again, or check the controller.'}`,
      };
    case 'rejected':
      return {
        title: cause.title,
        detail: `${change} Not applied on ${controllerName}. ${cause.detail ?? ''}`.trim(),
      };
  }
}
