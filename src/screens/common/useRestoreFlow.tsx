import { useLocale } from '../../components/LocaleProvider';
import { useConfirmation } from '../../components/sheet/useConfirmation';
import { useToast } from '../../components/Toast';
import type { Locale } from '../../format/locale';
import { formatClockTime, formatDate } from '../../format/time';
import { pickBackup, restoreBackup } from '../../state/actions/backupActions';
import { useStores } from '../../state/StoresProvider';
import type { Backup } from '../../storage/backupFile';
import { RestoreComparison } from './RestoreComparison';

const RESTORE_WARNING =
  'It replaces everything in Tenki on this device, settings included. This can’t be undone.';

function describeRestore({ exportedAt }: Backup, locale: Locale): string {
  if (exportedAt === null) return RESTORE_WARNING;
  const date = formatDate(exportedAt, Date.now());
  return `Exported on ${date} at ${formatClockTime(exportedAt, locale)}. ${RESTORE_WARNING}`;
}

/**
 * Returns a function that has the user pick a backup file, shows what it holds, and restores it
 * after confirmation. The function rejects for a file or a write that fails.
 */
export function useRestoreFlow(): () => Promise<void> {
  const stores = useStores();
  const locale = useLocale();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  function confirmRestore(backup: Backup): Promise<boolean> {
    const { status, data } = stores.userData.getState();
    const currentData = status === 'ready' ? data : null;
    return requestConfirmation({
      title: 'Restore this backup?',
      message: describeRestore(backup, locale),
      details: <RestoreComparison currentData={currentData} backupData={backup.data} />,
      confirmLabel: 'Replace my data',
    });
  }

  return async () => {
    const backup = await pickBackup(stores);
    if (backup === null || !(await confirmRestore(backup))) return;
    await restoreBackup(stores, backup);
    showToast({ message: 'Backup restored' });
  };
}
