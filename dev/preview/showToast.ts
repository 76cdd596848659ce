import type { LocalNotification, NotificationPress } from '../../src/services/NotificationService';

const TOAST_DURATION_MS = 6000;

const TOAST_STYLE = `
  position: fixed; top: 8px; left: 8px; right: 8px; z-index: 10000; display: flex;
  max-width: 400px; margin: auto; border-radius: 12px; background: #2b2f36; color: #fff;
  box-shadow: 0 4px 16px #0006; font: 14px/1.35 system-ui, sans-serif;`;

const BUTTON_STYLE = `
  padding: 10px 14px; border: 0; background: none; color: inherit; font: inherit;
  text-align: left; cursor: pointer;`;

function createButton(...children: (Node | string)[]): HTMLButtonElement {
  const button = document.createElement('button');
  button.style.cssText = BUTTON_STYLE;
  button.append(...children);
  return button;
}

/** Draws a toast above the app and any earlier toast. Returns a function that removes it. */
export function showToast(
  { title, body, canSilence }: LocalNotification,
  onPress: (action: NotificationPress['action']) => void,
): () => void {
  const toast = document.createElement('aside');
  const removeToast = (): void => toast.remove();

  const titleElement = document.createElement('strong');
  titleElement.textContent = title;
  const contentButton = createButton(titleElement, document.createElement('br'), body);
  contentButton.style.flex = '1';
  contentButton.addEventListener('click', () => onPress('open'));

  const silenceButton = createButton('Silence');
  silenceButton.style.fontWeight = 'bold';
  silenceButton.addEventListener('click', () => onPress('silence'));

  const dismissButton = createButton('✕');
  dismissButton.ariaLabel = 'Dismiss notification';

  toast.ariaLabel = 'Notification';
  toast.style.cssText = TOAST_STYLE;
  toast.append(contentButton, ...(canSilence ? [silenceButton] : []), dismissButton);
  toast.addEventListener('click', removeToast);
  document.body.append(toast);

  setTimeout(removeToast, TOAST_DURATION_MS);
  return removeToast;
}
