// jest-expo lacks the Android modules of expo-notifications, so the package cannot be automocked.
export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4, NOTIFICATION: 5 };
export const AndroidAudioContentType = { SONIFICATION: 4 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationReceivedListener = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
