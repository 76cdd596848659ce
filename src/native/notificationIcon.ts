/** The Android drawable that the react-native-notify-kit plugin in app.json generates. */
export const NOTIFICATION_ICON_NAME = 'notification_icon';
export const NOTIFICATION_ICON_COLOR = '#0B6E75';
