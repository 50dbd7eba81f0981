import { memoizeByValue } from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { formatDirectory, getDirectory, isVolume } from '../scan/paths';
import { getRowsInBatches } from '../tables/table';
import { compareStrings, createSortKey } from '../text';

const getParentPath = path => (isVolume(path) ? '' : getDirectory(path));

const createNode = path => ({
  path,
  // Including the files in subdirectories.
  fileCount: 0,
  isListed: false,
  children: [],
});

/** Collapses a chain of unlisted directories that have one child each. */
const skipPassThroughNodes = node =>
  !node.isListed && node.children.length === 1
    ? skipPassThroughNodes(node.children[0])
    : node;

function* describeChildren(parent) {
  const children = [];
  for (const node of parent.children.map(skipPassThroughNodes)) {
    yield;
    const name =
      parent.path === ''
        ? formatDirectory(node.path)
        : node.path.slice(parent.path.length + 1);
    children.push({
      path: node.path,
      name,
      sortKey: createSortKey(name),
      fileCount: node.fileCount,
      children: yield* describeChildren(node),
    });
  }
  return children.sort((left, right) =>
    compareStrings(left.sortKey, right.sortKey),
  );
}

/**
 * A task that returns the top directories of the files in `tracks`, each as
 * `{ path, name, fileCount, children }`. `requiredPaths` appear even without files.
 */
export function* buildDirectoryTree(tracks, requiredPaths) {
  const getNode = memoizeByValue(path => {
    const node = createNode(path);
    node.parent = path === '' ? null : getNode(getParentPath(path));
    node.parent?.children.push(node);
    return node;
  });
  function addFiles(path, fileCount) {
    getNode(path).isListed = true;
    for (let node = getNode(path); node !== null; node = node.parent) {
      node.fileCount += fileCount;
    }
  }

  const tracksByDirectory = yield* groupInBatches(
    yield* getRowsInBatches(tracks, track => !track.missing),
    track => track.path && getDirectory(track.path),
  );
  yield* forEachInBatches(Array.from(tracksByDirectory), ([path, files]) =>
    addFiles(path, files.length),
  );
  requiredPaths.forEach(path => addFiles(path, 0));
  return yield* describeChildren(getNode(''));
}

/** The visible rows of a tree: each node as `{ id, node, depth }`, before its children if `isExpanded`. */
export const flattenTree = (nodes, isExpanded, depth = 0) =>
  nodes.flatMap(node => [
    { id: node.path, node, depth },
    ...(isExpanded(node)
      ? flattenTree(node.children, isExpanded, depth + 1)
      : []),
  ]);
