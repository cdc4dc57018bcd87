import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { adoptSignedOutRecords, openOwnerStorage, queueWrite } from './recordStorage';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const LARGE_RECORD = '🎉'.repeat(600_000);
const androidTest = Platform.OS === 'android' ? test : test.skip;

async function readRecord(accountId = null) {
  return (await openOwnerStorage(accountId)).guests?.party;
}

async function readStoredValues() {
  await openOwnerStorage(null);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeEach(() => queueWrite('guests', 'party', LARGE_RECORD));

test('a large record reads back unchanged', async () => {
  expect((await readRecord()) === LARGE_RECORD).toBe(true);
});

test('a large record moves to the account at sign-in', async () => {
  await adoptSignedOutRecords('priya');
  expect((await readRecord('priya')) === LARGE_RECORD).toBe(true);
});

test('a small value replaces a large record', async () => {
  await readRecord();
  queueWrite('guests', 'party', 'Ann');
  expect(await readRecord()).toBe('Ann');
});

test('a deleted large record leaves nothing after the next launch', async () => {
  await readRecord();
  queueWrite('guests', 'party', null);
  expect(await readStoredValues()).toHaveLength(0);
});

test('no stored value holds half of a surrogate pair', async () => {
  expect((await readStoredValues()).every((value) => value.isWellFormed())).toBe(true);
});

androidTest('no stored value exceeds the row limit', async () => {
  const byteCounts = (await readStoredValues()).map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});
