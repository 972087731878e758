import AsyncStorage from '@react-native-async-storage/async-storage';

import { STUDENT_ID } from '../../../testing';
import { restartApp, startSignedIn } from '../../../testing/session';

it('restores a value after a restart', async () => {
  const session = await startSignedIn();
  await session.storage.setItem('attempt:1', { chosenIndex: 2 });

  const { storage } = await restartApp(session);

  expect(storage.getItem('attempt:1')).toEqual({ chosenIndex: 2 });
});

it('does not restore a removed value', async () => {
  const session = await startSignedIn();
  await session.storage.setItem('draft', 'text');
  await session.storage.removeItem('draft');

  const { storage } = await restartApp(session);

  expect(storage.getItem('draft')).toBeNull();
});

it.each([
  ['of another format version', 'v0', '"text"'],
  ['that is not valid JSON', 'v1', '{"text'],
])('discards an entry %s', async (_, version, json) => {
  await AsyncStorage.setItem(`student:${STUDENT_ID}:values:${version}:draft`, json);

  const { storage } = await startSignedIn();

  expect(storage.getKeys()).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('keeps a value in memory when the disk is full', async () => {
  const { storage } = await startSignedIn();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await storage.setItem('draft', 'text');

  expect(storage.getItem('draft')).toBe('text');
});
