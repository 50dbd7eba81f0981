// An Undo snapshot is a private file with the tables exactly as they were stored.
// Unlike a backup it is neither encoded nor validated, so no content can be refused.
import { stringifyInChunks } from '../../lib/backup/jsonChunks';
import { FORMAT_VERSION } from '../../storage/manifest';
import { runInSlices } from '../../utils/tasks';

export const MAX_SNAPSHOT_COUNT = 5;

const CHUNK_PAGE_COUNT = 4;

/** Names are reused, so a file that an interrupted restore left gets overwritten. */
export function getUnusedFileName(snapshots) {
  for (let index = 0; ; index++) {
    const fileName = `undo-restore-${index}.json`;
    if (snapshots.every(snapshot => snapshot.fileName !== fileName)) {
      return fileName;
    }
  }
}

export async function writeSnapshotFile(
  fileSystem,
  { fileName, tables, onProgress },
) {
  const chunks = await runInSlices(
    stringifyInChunks({ version: FORMAT_VERSION, tables }, CHUNK_PAGE_COUNT),
    onProgress,
  );
  await fileSystem.writePrivateFile(fileName, chunks);
}

export async function readSnapshotFile(fileSystem, fileName) {
  const content = JSON.parse(await fileSystem.readPrivateFile(fileName));
  if (content?.version !== FORMAT_VERSION) {
    throw new RangeError(
      `snapshot '${fileName}' must have version ${FORMAT_VERSION}, received ${content?.version}`,
    );
  }
  return content.tables;
}

/** A failure only wastes space until the name is reused, so it is ignored. */
export const deleteSnapshotFile = (fileSystem, fileName) =>
  fileSystem.deletePrivateFile(fileName).catch(() => {});
