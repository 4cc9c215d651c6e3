import { range } from 'd3-array';
import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';

import { BACKUP_V1_TEXT, USER_DATA_V1_TEXT } from '../../test/fixtures/storedFiles';
import { START_TIME } from '../../test/fixtures/time';
import {
  buildInstrument,
  buildInstruments,
  buildPosition,
  buildUserData,
} from '../../test/fixtures/userData';
import { UserFacingError } from '../engine/UserFacingError';
import { getExportFileName, readBackupFile, serializeBackup } from './backupFile';
import { serializeDocument } from './userDataDocument';

const backupJson = JSON.parse(BACKUP_V1_TEXT);

function readBackupText(text: string) {
  const byteCount = Buffer.byteLength(text);
  return readBackupFile({ byteCount, readText: async () => text });
}

function editBackup(fields: object) {
  return JSON.stringify({ ...backupJson, ...fields });
}

/** Short records gain the most from indentation. */
function buildShortPositions(positionCount: number) {
  const fields = { instrumentId: 'F', quantity: 1, avgPrice: 1, broker: '' };
  return buildUserData({
    instruments: [buildInstrument('F')],
    positions: range(positionCount).map((index) => buildPosition({ ...fields, id: `${index}` })),
  });
}

test('a file name carries the local date', () => {
  expect(getExportFileName('backup', Date.UTC(2027, 0, 9, 3))).toBe('tenki-backup-2027-01-08.json');
});

describe('an accepted file', () => {
  test.each([
    ['as exported', BACKUP_V1_TEXT],
    ['with a byte order mark', `\uFEFF${BACKUP_V1_TEXT}`],
    ['with CRLF line ends', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
    ['indented with tabs', JSON.stringify(backupJson, null, '\t')],
    ['on one line', JSON.stringify(backupJson)],
  ])('a version 1 backup %s opens with every record and setting', async (_variant, text) => {
    const { data, exportedAt } = await readBackupText(text);

    expect({ format: 'tenki-user-data', version: 1, exportedAt, ...data }).toEqual(backupJson);
  });

  test('a raw export of the stored document opens without an export time', async () => {
    const { data } = await readBackupText(BACKUP_V1_TEXT);

    expect(await readBackupText(USER_DATA_V1_TEXT)).toEqual({ data, exportedAt: null });
  });

  test('a backup of a full document opens after re-indenting with 8 spaces and CRLF', async () => {
    const data = buildShortPositions(9980);
    const exportedJson = JSON.parse(serializeBackup(data, START_TIME));
    const text = JSON.stringify(exportedJson, null, 8).replaceAll('\n', '\r\n');

    const backup = await readBackupText(text);

    expect(serializeDocument(data).length).toBeGreaterThan(1_490_000);
    expect(backup.data.positions).toHaveLength(9980);
  });
});

describe('a refused file', () => {
  test.each([
    ['an empty file', ' \n', 'This file is empty.'],
    ['a truncated backup', BACKUP_V1_TEXT.slice(0, 500), 'This backup is incomplete or damaged'],
    ['a spreadsheet', 'symbol,quantity\nBTC,0.5', 'This file isn’t a Tenki backup.'],
    ['another app’s JSON', '{"version":7,"coins":[]}', 'This file isn’t a Tenki backup.'],
    ['JSON that is no object', 'null', 'This file isn’t a Tenki backup.'],
    ['a newer version', editBackup({ version: 2 }), 'from a newer version of Tenki'],
    [
      'a position without its instrument',
      editBackup({ positions: [buildPosition({ instrumentId: 'SOL/USDT' })] }),
      'its positions name SOL/USDT, which isn’t among its instruments.',
    ],
    [
      'a position in another currency',
      editBackup({ positions: [buildPosition({ currency: 'EUR' })] }),
      'a position in BTC/USDT has the currency EUR.',
    ],
    [
      'a repeated position',
      editBackup({ positions: [buildPosition(), buildPosition()] }),
      'its positions list “position-1” twice.',
    ],
    [
      'an invalid quantity',
      editBackup({ positions: [buildPosition({ quantity: 0 })] }),
      '“quantity” in entry 1 of “positions” is missing or invalid.',
    ],
    ['an invalid export time', editBackup({ exportedAt: 'today' }), '“exportedAt” is missing'],
    [
      'too many instruments',
      editBackup({ instruments: buildInstruments(101) }),
      'This backup has 101 instruments, and Tenki can watch up to 100.',
    ],
  ])('%s gets a message with the cause', async (_description, text, expectedMessage) => {
    await expect(readBackupText(text)).rejects.toThrow(expectedMessage);
  });

  test('a backup truncated at any length is refused', async () => {
    const length = fc.nat(BACKUP_V1_TEXT.trimEnd().length - 1);

    await fc.assert(
      fc.asyncProperty(length, async (endIndex) => {
        const text = BACKUP_V1_TEXT.slice(0, endIndex);
        await expect(readBackupText(text)).rejects.toThrow(UserFacingError);
      }),
    );
  });

  test('a file over 6 MB is refused without being read', async () => {
    const readText = vi.fn();

    const backup = readBackupFile({ byteCount: 6_000_001, readText });

    await expect(backup).rejects.toThrow('This file is too large. A Tenki backup is at most 6 MB.');
    expect(readText).not.toHaveBeenCalled();
  });

  test('a backup with more data than storage can hold is refused', async () => {
    const text = serializeBackup(buildShortPositions(10_100), START_TIME);

    await expect(readBackupText(text)).rejects.toThrow('Tenki can store up to 1.5 MB');
  });

  test('a file that the system cannot read gets a message', async () => {
    const readText = () => Promise.reject(new Error('Simulated read failure'));

    const backup = readBackupFile({ byteCount: 100, readText });

    await expect(backup).rejects.toThrow('Couldn’t read this file.');
  });
});
