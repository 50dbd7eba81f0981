// A snapshot's file name holds its description, so that a listing reads no file.

/** UNDO holds the data that a restore replaced, and REDO the data that its undoing replaced. */
export const SnapshotKind = Object.freeze({
  DAILY: 'daily',
  UNDO: 'undo',
  REDO: 'redo',
});

const NAME_PATTERN =
  /^snapshot_(daily|undo|redo)_(-?\d+)_(-?\d+)_(\d+)_(\d+)\.txt$/;

export const formatSnapshotName = snapshot =>
  `snapshot_${snapshot.kind}_${snapshot.commitNumber}_${Math.round(snapshot.createdAt)}_${snapshot.ratingCount}_${snapshot.noteCount}.txt`;

function parseFileEntry({ name, byteCount }) {
  const [, kind, ...numbers] = NAME_PATTERN.exec(name);
  const [commitNumber, createdAt, ratingCount, noteCount] = numbers.map(Number);
  return {
    fileName: name,
    byteCount,
    kind,
    commitNumber,
    createdAt,
    ratingCount,
    noteCount,
  };
}

/** Resolves to the snapshots, newest first. The order does not depend on the clock. */
export async function listSnapshots(fileSystem) {
  return (await fileSystem.listPrivateFiles())
    .filter(({ name }) => NAME_PATTERN.test(name))
    .map(parseFileEntry)
    .sort((left, right) => right.commitNumber - left.commitNumber);
}

/** Resolves to the names of the files that interrupted writes of snapshots left. */
export async function listPartialSnapshots(fileSystem) {
  return (await fileSystem.listPrivateFiles())
    .map(({ name }) => name)
    .filter(name => name.startsWith('snapshot_') && !NAME_PATTERN.test(name));
}
