export const PREFERENCES_KEY = 'preferences';
/** Each prefix is followed by a controller's `id`. */
export const CONTROLLER_KEY_PREFIXES = {
  typed: 'controller/',
  discovered: 'discoveredController/',
};
export const TREND_SELECTION_KEY_PREFIX = 'trendSelection/';
export const PENDING_SETUP_KEY_PREFIX = 'pendingSetup/';
export const LAST_VIEW_KEY_PREFIX = 'lastView/';
