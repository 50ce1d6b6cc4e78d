/* Jest gives this to whatever imports expo-notifications: a phone that allows notifications. */

const GRANTED = { granted: true, status: 'granted' };

export const AndroidImportance = { HIGH: 6 };
export const getPermissionsAsync = jest.fn(async () => GRANTED);
export const requestPermissionsAsync = jest.fn(() => getPermissionsAsync());
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const scheduleNotificationAsync = jest.fn(async () => 'notification');
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const cancelScheduledNotificationAsync = jest.fn(async () => undefined);
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: () => undefined }));
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
