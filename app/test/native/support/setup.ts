import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import * as mockEdge from './edge';

// Only what needs a real phone is replaced. None of the app's own modules is.
jest.mock('expo/fetch', () => ({ fetch: mockEdge.fetch }));
jest.mock('expo-brightness', () => mockEdge.brightness);
jest.mock('expo-camera', () => mockEdge.camera());
jest.mock('expo-contacts', () => mockEdge.contacts);
jest.mock('expo-crypto', () => mockEdge.crypto);
jest.mock('expo-haptics', () => mockEdge.haptics);
jest.mock('expo-image-picker', () => mockEdge.imagePicker);
jest.mock('expo-keep-awake', () => mockEdge.keepAwake());
jest.mock('expo-notifications', () => mockEdge.notifications);
jest.mock('expo-secure-store', () => mockEdge.secureStore);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The router's test renderer would compile all of it, though no screen uses it.
jest.mock('react-native-reanimated', () => ({}));

globalThis.fetch = mockEdge.fetch;
NativeModules.BarcodeScanning = mockEdge.mlKit;
AppState.currentState = 'active';
AppState.addEventListener = (type, hear) => DeviceEventEmitter.addListener(`appState:${type}`, hear);
