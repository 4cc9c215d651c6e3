import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ErrorLogger, FileAccess, PickedFile } from '../services';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExportedFiles(): void {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

async function shareTextFile(fileName: string, text: string): Promise<void> {
  deleteExportedFiles();
  const exportDirectory = getExportDirectory();
  exportDirectory.create();
  const file = new File(exportDirectory, fileName);
  try {
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  } catch (error) {
    deleteExportedFiles();
    throw error;
  }
  // On Android the receiving app can still be reading the file after `shareAsync` resolves.
  if (Platform.OS === 'ios') deleteExportedFiles();
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail and cloud apps often give a JSON file another MIME type.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { byteCount: asset.size ?? file.size, readText: () => file.text() };
}

export const fileAccess: FileAccess = { shareTextFile, pickFile };

/** Deletes, at startup, the file that `shareTextFile` left on Android or before a crash. */
export function deleteStaleExport(logError: ErrorLogger): void {
  try {
    deleteExportedFiles();
  } catch (error) {
    logError('deleteExportedFiles failed', error);
  }
}
