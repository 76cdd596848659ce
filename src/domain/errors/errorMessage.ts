import { formatAddress, formatBaseUrl } from '../connection/address';
import { convertToHttp } from '../connection/addressInput';
import type { ControllerAddress } from '../connection/controller';
import { getSessionEndReason, SESSION_END_MESSAGES } from '../connection/sessionEnd';
import type { SettingChange } from '../settings/settingChange';
import { convertToSentence, type UserMessage } from '../userMessage';
import { ApiError, isApiError, type Refusal } from './ApiError';
import { ConcurrentChangeError } from './ConcurrentChangeError';
import { ControllerMismatchError } from './ControllerMismatchError';

export function formatConcurrentChange(changes: readonly SettingChange[]): UserMessage {
  const sentences = changes.map(
    ({ label, oldValue, newValue }) => `${label} is now ${newValue}, not ${oldValue}.`,
  );
  return {
    title: 'This has changed on the controller meanwhile',
    detail: [...sentences, 'Check the values before you confirm.'].join(' '),
  };
}

export function formatErrorMessage(error: unknown): UserMessage {
  if (error instanceof ControllerMismatchError) {
    return {
      title: 'A different controller has this address',
      detail: `${formatAddress(error.expected)} now belongs to another device, named ${error.actual.name}. No password was sent. Go back and find ${error.expected.name} again.`,
    };
  }
  if (error instanceof ConcurrentChangeError) {
    return formatConcurrentChange([]);
  }
  if (!(error instanceof ApiError)) {
    return { title: 'Something went wrong', detail: 'Try again.' };
  }
  if (error.refusal) {
    const endReason = getSessionEndReason(error);
    return endReason ? SESSION_END_MESSAGES[endReason] : formatRefusal(error.refusal);
  }
  switch (error.kind) {
    case 'server':
      return {
        title: 'The controller reported a fault',
        detail: 'Try again. If it keeps happening, check the controller.',
      };
    case 'invalidResponse':
      return {
        title: 'The controller’s answer could not be read',
        detail: 'Try again. If this Wi-Fi has a login page, open it first.',
      };
    case 'oversizedResponse':
      return {
        title: 'The controller’s answer is too large',
        detail: 'Ask an administrator to check the controller.',
      };
    case 'aborted':
    case 'notSent':
      return {
        title: 'Nothing was sent',
        detail: 'The app was offline or not on screen. Try again.',
      };
    default:
      return {
        title: 'The controller did not answer',
        detail: 'Check that it is switched on and that this phone is on the same network or VPN.',
      };
  }
}

/** Returns a sentence about a response that the app could not use, or null if there was no response. */
export function formatResponseFailure(error: unknown): string | null {
  return isApiError(error, 'server', 'refused', 'invalidResponse', 'oversizedResponse')
    ? convertToSentence(formatErrorMessage(error).title)
    : null;
}

/** Explains why a manually entered `address` led to no controller. */
export function formatConnectErrorMessage(error: unknown, address: ControllerAddress): UserMessage {
  const addressText = formatAddress(address);
  if (isApiError(error, 'invalidResponse', 'refused')) {
    return {
      title: 'This is not a controller',
      detail: `Something else answered at ${addressText}. Check the host and the port.`,
    };
  }
  if (!isApiError(error, 'network', 'timeout')) {
    return formatErrorMessage(error);
  }
  const sentences = [
    'Check the host and the port, that the controller is switched on, and that this phone is on the same network or VPN.',
  ];
  if (address.scheme === 'https') {
    sentences.push(
      'HTTPS protects your password, and needs a publicly trusted certificate.',
      `If the controller has none and you trust this network, enter ${formatBaseUrl(convertToHttp(address))} as the host and leave the port empty.`,
    );
  }
  return { title: `No answer from ${addressText}`, detail: sentences.join(' ') };
}

function formatRefusal({ status, code, message }: Refusal): UserMessage {
  switch (code) {
    case 'INVALID_CREDENTIALS':
      return { title: 'Wrong password', detail: 'Five wrong passwords in a row lock the account.' };
    case 'ACCOUNT_LOCKED':
      return {
        title: 'Too many wrong passwords: account locked',
        detail: 'Ask an administrator to unlock it.',
      };
    case 'NOT_LICENSED':
      return {
        title: 'Mobile operation is not licensed on this controller',
        detail: 'Ask an administrator about the advanced package.',
      };
    case 'NOT_PERMITTED':
      return {
        title: 'Not permitted',
        detail: 'Your role does not allow this. Ask an administrator.',
      };
    default:
      return { title: message ?? `The controller refused the request (error ${status})` };
  }
}
