import type * as Phone from './notifications';

// The browser build raises no system notifications. Its inbox and badge carry the same news.
const nothing = async (): Promise<void> => undefined;

export const askToNotify: typeof Phone.askToNotify = async () => false;
export const notify: typeof Phone.notify = nothing;
export const setBadge: typeof Phone.setBadge = nothing;
export const clearNotifications: typeof Phone.clearNotifications = nothing;
export const watchNotificationTaps: typeof Phone.watchNotificationTaps = () => () => undefined;
