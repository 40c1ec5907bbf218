import { createHash, randomUUID } from 'node:crypto';
import { DeviceEventEmitter } from 'react-native';
import { phone, USUAL_BRIGHTNESS } from './phone';

export async function fetch(url, options = Object()) {
  const request = `${options.method ?? 'GET'} ${new URL(url).pathname}`;
  phone.requests.push(request);
  await phone.beforeRequest(request);
  return globalThis.nodeFetch(url, options);
}

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
  randomUUID,
};

export const contacts = {
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  Contact: { getAllDetails: async () => phone.contacts },
  requestPermissionsAsync: () => phone.permissions.contacts.request(),
};

export function camera() {
  const { createPermissionHook, PermissionStatus } = jest.requireActual('expo');
  return {
    PermissionStatus,
    CameraView: 'CameraView',
    useCameraPermissions: createPermissionHook({
      getMethod: () => phone.permissions.camera.get(),
      requestMethod: () => phone.permissions.camera.request(),
    }),
  };
}

export const imagePicker = {
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///photo.jpg' }] }),
};

export const mlKit = { scan: async (uri) => (uri === 'file:///photo.jpg' ? phone.codesInPhoto : []) };

export const haptics = {
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: async (type) => void phone.vibrations.push(type),
};

export const brightness = {
  getBrightnessAsync: async () => phone.brightness,
  setBrightnessAsync: async (level) => void (phone.brightness = level),
  restoreSystemBrightnessAsync: async () => {
    if (process.env.EXPO_OS === 'android') phone.brightness = USUAL_BRIGHTNESS;
  },
};

export function keepAwake() {
  const { useEffect } = jest.requireActual('react');
  return {
    useKeepAwake() {
      useEffect(() => {
        const lock = Symbol();
        phone.wakeLocks.add(lock);
        return () => void phone.wakeLocks.delete(lock);
      }, []);
    },
  };
}

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: () => phone.permissions.notifications.get(),
  requestPermissionsAsync: () => phone.permissions.notifications.request(),
  async scheduleNotificationAsync(request) {
    if (request.trigger?.date) phone.scheduled.set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => void phone.scheduled.delete(identifier),
  addNotificationResponseReceivedListener: (hear) => DeviceEventEmitter.addListener('notificationTap', hear),
  getLastNotificationResponse: () => null,
  getDevicePushTokenAsync: () => Promise.reject(new Error('This phone has no push service.')),
  clearLastNotificationResponse() {},
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  async dismissAllNotificationsAsync() {},
};
