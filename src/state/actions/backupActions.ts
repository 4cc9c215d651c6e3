import { rearmRestoredData } from '../../engine/restoredData';
import { EMPTY_USER_DATA } from '../../engine/userData';
import { UserFacingError } from '../../engine/UserFacingError';
import type { FileAccess } from '../../services';
import {
  getExportFileName,
  readBackupFile,
  serializeBackup,
  type Backup,
} from '../../storage/backupFile';
import type { Stores } from '../createStores';

function shareFile(fileAccess: FileAccess, fileName: string, text: string): Promise<void> {
  return fileAccess.shareTextFile(fileName, text).catch((cause: unknown) => {
    throw new UserFacingError(
      'Couldn’t export the file. Check that this device has free space, then try again.',
      { cause },
    );
  });
}

/** Resolves when the share sheet closes. The system does not report whether the file was kept. */
export function exportBackup({ services, userData }: Stores): Promise<void> {
  const exportedAt = Date.now();
  const text = serializeBackup(userData.getData(), exportedAt);
  return shareFile(services.fileAccess, getExportFileName('backup', exportedAt), text);
}

/** Shares the text of a document that failed to load, unchanged. */
export function exportRawData({ services }: Stores, rawText: string): Promise<void> {
  return shareFile(services.fileAccess, getExportFileName('raw-data', Date.now()), rawText);
}

/** Reads the file that the user picks, and changes nothing. Resolves to null on cancellation. */
export async function pickBackup({ services }: Stores): Promise<Backup | null> {
  const file = await services.fileAccess.pickFile();
  return file && readBackupFile(file);
}

export function restoreBackup({ userData, clock }: Stores, backup: Backup): Promise<void> {
  return userData.replaceData(rearmRestoredData(backup.data, clock.getArmingTime()));
}

export function resetUserData({ userData }: Stores): Promise<void> {
  return userData.replaceData(EMPTY_USER_DATA);
}
