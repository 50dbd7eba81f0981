import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../theme/ThemeContext';
import { formatCount, formatInteger, joinDetails } from '../../utils/format';
import { Label, Text } from '../ui/Text';

const COUNT_LABELS = {
  ratingCount: 'Ratings',
  noteCount: 'Notes',
  playlistCount: 'Playlists',
  trackCount: 'Songs',
};

export const describeCounts = ({ ratingCount, noteCount }) =>
  joinDetails(
    formatCount(ratingCount, 'rating'),
    formatCount(noteCount, 'note'),
  );

function CountRow({ label, labelStyle, cells }) {
  const { colors } = useTheme();
  const description = cells
    .map(cell => `${cell.label} ${cell.text}`)
    .join(', ');
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}: ${description}`}
      style={[styles.row, styles.countRow, { borderColor: colors.border }]}
    >
      <Text variant="rowTitle" style={labelStyle}>
        {label}
      </Text>
      {cells.map((cell, cellIndex) => (
        <Text
          key={cell.label}
          variant="rowScore"
          color={
            cellIndex === cells.length - 1 ? 'textPrimary' : 'textSecondary'
          }
          style={styles.cell}
        >
          {cell.text}
        </Text>
      ))}
    </View>
  );
}

/**
 * A table of the counts that all `columns` of `{ label, counts }` have. The last
 * column is emphasised. Columns with null `counts` are left out.
 */
export function CountComparison({ columns }) {
  const labelStyle = useIsLargeText() ? styles.stackedLabel : styles.rowLabel;
  const visibleColumns = columns.filter(({ counts }) => counts !== null);
  const countNames = Object.keys(COUNT_LABELS).filter(name =>
    visibleColumns.every(({ counts }) => name in counts),
  );
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        {visibleColumns.map(({ label }) => (
          <Label key={label} style={styles.cell}>
            {label}
          </Label>
        ))}
      </View>
      <View role="list">
        {countNames.map(name => (
          <CountRow
            key={name}
            label={COUNT_LABELS[name]}
            labelStyle={labelStyle}
            cells={visibleColumns.map(({ label, counts }) => ({
              label,
              text: formatInteger(counts[name]),
            }))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: 14 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 8,
  },
  countRow: { borderTopWidth: 1 },
  rowLabel: { flex: 1 },
  stackedLabel: { width: '100%' },
  cell: { flex: 1, textAlign: 'right' },
});
