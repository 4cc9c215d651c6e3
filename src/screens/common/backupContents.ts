/** The collections whose counts describe a backup to the user, in display order. */
export const BACKUP_CONTENTS = [
  { collection: 'instruments', label: 'Instruments' },
  { collection: 'positions', label: 'Positions' },
  { collection: 'alerts', label: 'Alerts' },
  { collection: 'signals', label: 'Signals' },
] as const;
