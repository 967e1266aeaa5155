/* Stand-ins for what only a phone has. They read `globalThis.mockDevice`, which outlives an app restart. */

// Only the native database is replaced, by a real SQLite file: expo-sqlite's own key-value store runs on it.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const database = mockDevice.openDatabase(name);
    return {
      execAsync: async (sql) => database.exec(sql),
      runAsync: async (sql, ...values) => database.run(sql, values),
      getFirstAsync: async (sql, ...values) => database.get(sql, values),
      getAllAsync: async (sql, ...values) => database.all(sql, values),
      withTransactionAsync: (task) => task(),
    };
  },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  fetch: async () => ({ isConnected: mockDevice.isOnline }),
  addEventListener(listener) {
    mockDevice.networkListeners.push(listener);
    listener({ isConnected: mockDevice.isOnline });
  },
}));

jest.mock('expo-camera', () => ({
  CameraView: (props) =>
    require('react').createElement(require('react-native').View, { ...props, testID: 'camera' }),
  useCameraPermissions() {
    const [permission, setPermission] = require('react').useState(null);
    const read = require('react').useCallback(
      async () => setPermission({ granted: mockDevice.allowsCamera }),
      [],
    );
    return [permission, read, read];
  },
}));

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  const { View } = require('react-native');
  class NativeMap extends Component {
    animateToRegion(region) {
      mockDevice.mapRegion = region;
    }
    render() {
      return createElement(View, this.props);
    }
  }
  return {
    __esModule: true,
    default: NativeMap,
    Marker: (props) => createElement(View, { testID: 'marker', ...props }),
  };
});

jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-image', () => ({ Image: require('react-native').View }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockDevice.language }] }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: (url) => mockDevice.browse(url) }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: async (kind) => void mockDevice.buzzes.push(kind),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockDevice.keptAwake.add(tag),
  deactivateKeepAwake: async (tag) => void mockDevice.keptAwake.delete(tag),
}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  requestCameraPermissionsAsync: async () => ({ granted: mockDevice.allowsCamera }),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///photo.jpg' }] }),
}));
jest.mock('expo-file-system', () => ({
  File: class extends globalThis.nodeNetworking.File {
    constructor(uri) {
      super([mockDevice.photoBytes], uri);
    }
  },
}));

jest.mock('expo-location', () => {
  const permission = async () => ({ granted: Boolean(mockDevice.coords) });
  return {
    Accuracy: {},
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getCurrentPositionAsync: async () => mockDevice,
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void mockDevice.channels.push(id),
  getPermissionsAsync: async () => ({ status: mockDevice.pushPermission }),
  async requestPermissionsAsync() {
    mockDevice.pushPermission = mockDevice.answerToPushes;
    return { status: mockDevice.pushPermission };
  },
  getExpoPushTokenAsync: async () => ({ data: mockDevice.pushToken }),
  getLastNotificationResponse: () =>
    mockDevice.tapped ? { notification: { request: { content: mockDevice.tapped } } } : null,
  clearLastNotificationResponse() {
    mockDevice.tapped = null;
  },
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  addNotificationReceivedListener: () => ({ remove() {} }),
}));
