import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Directory, files } from '../../test/fakes/fakeFileSystem';
import { deleteStaleExport, fileAccess } from './fileAccess';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_URI = 'file:///cache/exports/backup.json';
const DOCUMENT_URI = 'content://documents/1';

function selectDocument(text: string, size: number | undefined) {
  files.set(DOCUMENT_URI, text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: DOCUMENT_URI, name: 'backup.json', size, lastModified: 0 }],
  });
}

beforeEach(() => files.clear());
afterEach(() => jest.restoreAllMocks());

describe('sharing', () => {
  test('hands the share sheet a file that holds the text', async () => {
    const sharedFiles = new Map<string, string | undefined>();
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
      sharedFiles.set(uri, files.get(uri));
    });

    await fileAccess.shareTextFile('backup.json', '{}');

    expect([...sharedFiles]).toEqual([[EXPORT_URI, '{}']]);
  });

  test('deletes the file on iOS when the share sheet closes', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await fileAccess.shareTextFile('backup.json', '{}');

    expect([...files.keys()]).toEqual([]);
  });

  test('keeps only the latest file on Android, for the receiving app to read', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await fileAccess.shareTextFile('earlier.json', '{}');

    await fileAccess.shareTextFile('backup.json', '{}');

    expect([...files.keys()]).toEqual([EXPORT_URI]);
  });

  test('rejects and deletes the file when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

    await expect(fileAccess.shareTextFile('backup.json', '{}')).rejects.toThrow('No activity');

    expect([...files.keys()]).toEqual([]);
  });
});

describe('the cleanup at startup', () => {
  test('deletes an exported file and no other cached file', () => {
    files.set(EXPORT_URI, '{}').set('file:///cache/font.ttf', '');

    deleteStaleExport(jest.fn());

    expect([...files.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  test('logs a failure instead of throwing', () => {
    const error = new Error('Permission denied');
    const logError = jest.fn();
    files.set(EXPORT_URI, '{}');
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw error;
    });

    deleteStaleExport(logError);

    expect(logError).toHaveBeenCalledWith('deleteExportedFiles failed', error);
  });
});

describe('picking', () => {
  test('returns the name and the size of the document', async () => {
    selectDocument('{}', 2);

    expect(await fileAccess.pickFile()).toMatchObject({ byteCount: 2 });
  });

  test('reads the document without copying it to the cache', async () => {
    selectDocument('{}', 2);

    const pickedFile = await fileAccess.pickFile();

    expect(await pickedFile?.readText()).toBe('{}');
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  });

  test('measures a document whose size the picker does not report', async () => {
    selectDocument('[1, 2]', undefined);

    expect(await fileAccess.pickFile()).toMatchObject({ byteCount: 6 });
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileAccess.pickFile()).toBeNull();
  });
});
