import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { flushWrites } from '@/store/recordStorage';

import { resetDevice } from './device';

const { resetStores } = jest.requireMock('zustand');

afterEach(async () => {
  cleanup();
  await flushWrites();
  jest.clearAllTimers();
  resetStores();
  queryClient.clear();
  await AsyncStorage.clear();
  resetDevice();
});
