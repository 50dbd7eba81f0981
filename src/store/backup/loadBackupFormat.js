// The format and its schemas are evaluated on first use, not at launch.
export const loadBackupFormat = () => require('../../lib/backup/backupFile');
