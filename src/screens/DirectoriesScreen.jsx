import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { PageList } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { EmptyState } from '../components/ui/EmptyState';
import { Spinner } from '../components/ui/Spinner';
import { useRunAction } from '../hooks/useRunAction';
import { flattenTree } from '../lib/library/directoryTree';
import { loadDirectoryTree } from '../store/library/visibilityThunks';
import { DirectoryRow } from './directories/DirectoryRow';

// A directory with more subdirectories would push its siblings off the screen.
const MAX_INITIAL_CHILD_COUNT = 8;

/** The top directories, or null while the first tree is built. */
function useDirectoryTree() {
  const runAction = useRunAction();
  const tracks = useSelector(state => state.tables.tracks);
  const [roots, setRoots] = useState(null);
  useEffect(() => {
    runAction(loadDirectoryTree()).then(({ result = [] }) => setRoots(result));
  }, [runAction, tracks]);
  return roots;
}

export function DirectoriesScreen() {
  const roots = useDirectoryTree();
  const [expansionsByPath, setExpansionsByPath] = useState(() => new Map());
  const isExpanded = node =>
    expansionsByPath.get(node.path) ??
    (roots.includes(node) &&
      (roots.length === 1 || node.children.length <= MAX_INITIAL_CHILD_COUNT));

  return (
    <DetailScreen title="Folders">
      <PageList
        data={flattenTree(roots ?? [], isExpanded)}
        renderItem={({ item: { node, depth } }) => (
          <DirectoryRow
            node={node}
            depth={depth}
            isExpanded={isExpanded(node)}
            onExpand={value =>
              setExpansionsByPath(
                new Map([...expansionsByPath, [node.path, value]]),
              )
            }
          />
        )}
        ListHeaderComponent={
          <PageTitle
            title="Folders"
            description="Switch a folder off to leave its audio out of Library and Search. Nothing is deleted."
          />
        }
        ListEmptyComponent={
          roots === null ? (
            <Spinner />
          ) : (
            <EmptyState
              icon="file"
              title="No folders to show"
              message="This device’s music isn’t kept in folders. You can hide any album from its options instead."
            />
          )
        }
      />
    </DetailScreen>
  );
}
