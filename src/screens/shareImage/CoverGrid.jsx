import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  CONTENT_WIDTH,
  getColumnCount,
} from '../../lib/shareImage/imageLayout';
import { selectAlbum } from '../../store/library/entitySelectors';
import { formatAlbumScore } from '../../utils/format';
import { ImageCover, ImageFigure, ImageText, useUnit } from './imageParts';

// In a narrower cell the rank and score take their own line, and the title the whole width.
const MIN_INLINE_CELL_SIZE = 200;

function GridCell({ entry, size, hasTitles, hasScores }) {
  const album = useSelector(state => selectAlbum(state, entry.albumId));
  const unit = useUnit();
  const textSize = Math.min(32, 5.5 + size * 0.062);
  const gap = textSize * 0.4 * unit;
  const isInline = size >= MIN_INLINE_CELL_SIZE;
  const names = hasTitles && (
    <View style={isInline && styles.inlineNames}>
      <ImageText size={textSize} font="medium" numberOfLines={2}>
        {album.title}
      </ImageText>
      <ImageText size={textSize * 0.92} color="textSecondary">
        {album.artistName}
      </ImageText>
    </View>
  );
  return (
    <View style={{ width: size * unit }}>
      <ImageCover album={album} size={size} />
      {(hasTitles || hasScores) && (
        <View style={{ marginTop: gap, marginBottom: gap / 2 }}>
          <View style={[styles.figures, { gap }]}>
            {entry.rank !== null && (
              <ImageFigure size={textSize} color="textSecondary">
                {entry.rank}
              </ImageFigure>
            )}
            {isInline && names}
            {hasScores && entry.score !== null && (
              <ImageFigure size={textSize} font="semibold">
                {formatAlbumScore(entry)}
              </ImageFigure>
            )}
          </View>
          {!isInline && names}
        </View>
      )}
    </View>
  );
}

export function CoverGrid({ entries, hasTitles, hasScores }) {
  const unit = useUnit();
  const columnCount = getColumnCount(entries.length);
  const gap = Math.min(24, 4 + 54 / columnCount);
  const size = (CONTENT_WIDTH + gap) / columnCount - gap;
  // Explicit rows, because rounding to pixels could make the last cell of a row wrap.
  const rows = Array.from(
    { length: Math.ceil(entries.length / columnCount) },
    (_item, index) =>
      entries.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <View style={{ gap: gap * unit }}>
      {rows.map((rowEntries, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap: gap * unit }]}>
          {rowEntries.map(entry => (
            <GridCell
              key={entry.albumId}
              entry={entry}
              size={size}
              hasTitles={hasTitles}
              hasScores={hasScores}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
  inlineNames: { flex: 1 },
});
