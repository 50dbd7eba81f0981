import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectAlbum } from '../../store/library/entitySelectors';
import { formatAlbumScore } from '../../utils/format';
import { ImageCover, ImageFigure, ImageText, useUnit } from './imageParts';

const FIRST_ROW_SIZES = { cover: 240, title: 46, artist: 30, figure: 56 };
const ROW_SIZES = { cover: 104, title: 31, artist: 25, figure: 36 };

function ListEntry({ entry, sizes, hasRanks, hasScores }) {
  const album = useSelector(state => selectAlbum(state, entry.albumId));
  const unit = useUnit();
  return (
    <View style={[styles.row, { gap: 24 * unit }]}>
      {hasRanks && (
        <ImageFigure size={sizes.figure} style={{ minWidth: 48 * unit }}>
          {entry.rank}
        </ImageFigure>
      )}
      <ImageCover album={album} size={sizes.cover} />
      <View style={styles.names}>
        <ImageText size={sizes.title} font="medium" numberOfLines={2}>
          {album.title}
        </ImageText>
        <ImageText size={sizes.artist} color="textSecondary">
          {album.artistName}
        </ImageText>
      </View>
      {hasScores && entry.score !== null && (
        <ImageFigure size={sizes.figure} font="semibold">
          {formatAlbumScore(entry)}
        </ImageFigure>
      )}
    </View>
  );
}

export function CoverList({ entries, hasScores }) {
  const unit = useUnit();
  return (
    <View style={{ gap: 18 * unit }}>
      {entries.map((entry, index) => (
        <ListEntry
          key={entry.albumId}
          entry={entry}
          sizes={index === 0 ? FIRST_ROW_SIZES : ROW_SIZES}
          hasRanks={entries[0].rank !== null}
          hasScores={hasScores}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
});
