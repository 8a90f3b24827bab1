/** The name of the drawable that the build configuration adds for notifications. */
export const NOTIFICATION_ICON_NAME = 'notification_icon';
