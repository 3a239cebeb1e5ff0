import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteDatabases } from './databases';
import { secureStorage } from './secureStorage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

describe('sqliteDatabases', () => {
  const connection = { execAsync: jest.fn(), getAllAsync: jest.fn() };
  beforeEach(() => openDatabaseAsync.mockResolvedValue(connection));

  test('opens a database whose commits survive a power loss', async () => {
    await sqliteDatabases.open('records.db');

    expect(connection.execAsync).toHaveBeenCalledWith(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;',
    );
  });

  test('binds parameters instead of putting them in the SQL', async () => {
    connection.getAllAsync.mockResolvedValue([{ name: "O'Neil" }]);
    const database = await sqliteDatabases.open('records.db');

    const rows = await database.queryRows('SELECT ? AS name', ["O'Neil"]);

    expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT ? AS name', ["O'Neil"]);
    expect(rows).toEqual([{ name: "O'Neil" }]);
  });
});

describe('secureStorage', () => {
  test('stores a value that a locked phone can read and no backup holds', async () => {
    await secureStorage.setItem('token', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('rejects a failed read instead of reporting no value', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('keychain is locked'));

    await expect(secureStorage.getItem('token')).rejects.toThrow('locked');
  });
});
