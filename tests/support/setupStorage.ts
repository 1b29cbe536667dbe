import { device as mockDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: mockDevice.storage,
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({
    isConnected: mockDevice.isOnline,
    isInternetReachable: mockDevice.isOnline,
  }),
}));

beforeEach(() => {
  mockDevice.storage.reset();
  mockDevice.isOnline = true;
});
