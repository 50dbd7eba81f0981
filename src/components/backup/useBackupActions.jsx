import { useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import * as backupThunks from '../../store/backup/backupThunks';
import * as restoreThunks from '../../store/backup/restoreThunks';
import * as snapshotThunks from '../../store/backup/snapshotRestoreThunks';
import { formatDateTime } from '../../utils/format';
import { useRequestUnlock } from '../lock/useRequestUnlock';
import { CountComparison } from './CountComparison';
import { LastEditComparison } from './LastEditComparison';
import { OverwriteBackupSheet } from './OverwriteBackupSheet';
import { useBackupFailureToast } from './useBackupFailureToast';

const BACKUP_TEXTS = {
  title: 'Restore this backup?',
  describeSource: time => `It was made on ${formatDateTime(time)}.`,
  columnLabel: 'Backup',
  successMessage: 'Backup restored',
};

const SNAPSHOT_TEXTS = {
  title: 'Go back to this data?',
  describeSource: time =>
    `This is your data as it was on ${formatDateTime(time)}.`,
  columnLabel: 'Earlier',
  successMessage: 'Earlier data restored',
};

const SALVAGE_TEXTS = {
  title: 'Carry on with what can be read?',
  describeSource: () => 'Some of your data may be missing from it.',
  columnLabel: 'Readable',
  successMessage: 'Readable data restored',
};

function getConfirmationProps(
  texts,
  { createdAt, counts, currentCounts, lastEditAt, currentLastEditAt },
) {
  const columns = [
    {
      label: 'This device',
      counts: currentCounts,
      lastEditAt: currentLastEditAt,
    },
    { label: texts.columnLabel, counts, lastEditAt },
  ];
  const warningText =
    currentCounts === null
      ? 'The unreadable data is set aside, not erased.'
      : 'It replaces everything you have in Verso now. A copy is kept, so you can undo this in Settings.';
  return {
    title: texts.title,
    message: `${texts.describeSource(createdAt)} ${warningText}`,
    details: (
      <>
        <CountComparison columns={columns} />
        <LastEditComparison columns={columns} />
      </>
    ),
    confirmLabel: 'Replace my data',
  };
}

/** Returns a function for each backup operation, with its PIN request, confirmations and toast. */
export function useBackupActions() {
  const store = useStore();
  const showFailureToast = useBackupFailureToast();
  const requestUnlock = useRequestUnlock();
  const { dismissToast, openSheet, requestConfirmation, showToast } =
    useOverlay();

  async function runProtected(action) {
    // An earlier success toast would be mistaken for this operation's result.
    dismissToast();
    if (!(await requestUnlock())) {
      return null;
    }
    const result = await store.dispatch(action);
    if (result === null) {
      showFailureToast();
    }
    return result;
  }

  async function runRestore(createThunk, texts, argument) {
    // The unlock can expire while the confirmation is open.
    const confirmRestore = async comparison =>
      (await requestConfirmation(getConfirmationProps(texts, comparison))) &&
      requestUnlock();
    const result = await runProtected(
      createThunk({ ...argument, confirmRestore }),
    );
    if (result !== null) {
      showToast(
        result.isScanned
          ? texts.successMessage
          : `${texts.successMessage}. Songs will be matched to this device’s music at the next scan.`,
      );
    }
  }

  const restoreFromFile = () =>
    runRestore(restoreThunks.restoreFromFile, BACKUP_TEXTS);

  const restoreFromCloud = () =>
    runRestore(restoreThunks.restoreFromCloud, BACKUP_TEXTS);

  const restoreSnapshot = fileName =>
    runRestore(snapshotThunks.restoreSnapshot, SNAPSHOT_TEXTS, { fileName });

  const restoreReadableRows = () =>
    runRestore(snapshotThunks.restoreReadableRows, SALVAGE_TEXTS);

  async function saveBackupFile() {
    if (await runProtected(backupThunks.saveBackupFile())) {
      showToast('Backup file saved');
    }
  }

  async function backUpToCloud() {
    let choice;
    async function confirmOverwrite(comparison) {
      choice = await openSheet(OverwriteBackupSheet, comparison);
      return choice === 'overwrite' && requestUnlock();
    }
    if (await runProtected(backupThunks.backUpToCloud({ confirmOverwrite }))) {
      showToast('Backed up to your account');
    } else if (choice === 'restore') {
      await restoreFromCloud();
    }
  }

  async function resetUnreadableData() {
    const isConfirmed = await requestConfirmation({
      title: 'Start again without your data?',
      message:
        'Verso will open with no ratings, notes or playlists. The unreadable data is set aside, and you can still restore a backup in Settings.',
      confirmLabel: 'Start again',
    });
    if (isConfirmed) {
      await runProtected(restoreThunks.resetUnreadableData());
    }
  }

  return {
    backUpToCloud,
    resetUnreadableData,
    restoreFromCloud,
    restoreFromFile,
    restoreReadableRows,
    restoreSnapshot,
    saveBackupFile,
  };
}
