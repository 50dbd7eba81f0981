import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/ui/Button';
import { SwitchRow } from '../../components/ui/ListRow';
import { useRunAction } from '../../hooks/useRunAction';
import { createPathMatcher } from '../../lib/library/excludedDirectories';
import { getBaseName, getDirectory } from '../../lib/scan/paths';
import { selectExcludedPaths } from '../../store/library/visibilitySelectors';
import { setDirectoryExcluded } from '../../store/library/visibilityThunks';
import { sizes } from '../../theme/tokens';
import { formatCount, joinDetails } from '../../utils/format';

const ICON_INSET = 16;
const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 4;

/** `node` is a directory of `buildDirectoryTree`. */
export function DirectoryRow({ node, depth, isExpanded, onExpand }) {
  const runAction = useRunAction();
  const excludedPaths = useSelector(selectExcludedPaths);
  const { path, name, fileCount, children } = node;
  const isParentExcluded = createPathMatcher(excludedPaths)(path);
  const isExcluded = isParentExcluded || excludedPaths.includes(path);
  const marginLeft =
    Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH - ICON_INSET;

  return (
    <View style={[styles.row, { marginLeft }]}>
      <View style={styles.disclosure}>
        {children.length > 0 && (
          <IconButton
            icon={isExpanded ? 'chevronDown' : 'chevronRight'}
            label={`Folders in ${getBaseName(name)}`}
            aria-expanded={isExpanded}
            size={16}
            color="textSecondary"
            onPress={() => onExpand(!isExpanded)}
          />
        )}
      </View>
      <View style={styles.switch}>
        <SwitchRow
          key={path}
          title={getBaseName(name)}
          detail={joinDetails(
            formatCount(fileCount, 'file'),
            isExcluded && 'Left out',
            name.includes('/') && `in ${getDirectory(name)}`,
          )}
          disabled={isParentExcluded}
          value={!isExcluded}
          onChange={isIncluded =>
            runAction(setDirectoryExcluded({ path, isExcluded: !isIncluded }))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  disclosure: { width: sizes.touchTarget },
  switch: { flex: 1 },
});
