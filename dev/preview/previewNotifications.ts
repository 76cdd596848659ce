import type {
  LocalNotification,
  NotificationPress,
  NotificationService,
} from '../../src/services/NotificationService';
import { showToast } from './showToast';

/** Each function removes a displayed toast or clears the timer of a scheduled one. */
const cancelFunctionsById = new Map<string, () => void>();
let tapListener: ((press: NotificationPress) => void) | undefined;

function cancelToast(id: string): void {
  cancelFunctionsById.get(id)?.();
  cancelFunctionsById.delete(id);
}

function replaceToast(notification: LocalNotification): void {
  const { id, category, controllerId } = notification;
  cancelToast(id);
  const removeToast = showToast(notification, (action) =>
    tapListener?.({ action, category, controllerId }),
  );
  cancelFunctionsById.set(id, removeToast);
}

/** Draws the system's banner as a toast. A silent notification has no banner. */
export const previewNotifications: NotificationService = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve(),
  isSoundEnabled: () => Promise.resolve(true),
  showNotification: (notification, { isSilent }) => {
    if (!isSilent) {
      replaceToast(notification);
    }
    return Promise.resolve();
  },
  scheduleNotification: (notification, delayMs) => {
    cancelToast(notification.id);
    const timer = setTimeout(() => replaceToast(notification), delayMs);
    cancelFunctionsById.set(notification.id, () => clearTimeout(timer));
    return Promise.resolve();
  },
  cancelNotification: (id) => {
    cancelToast(id);
    return Promise.resolve();
  },
  cancelAllNotifications: () => {
    [...cancelFunctionsById.keys()].forEach(cancelToast);
    return Promise.resolve();
  },
  setTapListener: (listener) => {
    tapListener = listener;
  },
};
