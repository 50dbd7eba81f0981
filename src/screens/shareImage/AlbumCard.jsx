import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_RATING } from '../../lib/scoring';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../../store/library/entitySelectors';
import {
  selectIsFreshListen,
  selectVisibleRating,
} from '../../store/ratings/listenSelectors';
import { useTheme } from '../../theme/ThemeContext';
import {
  formatAlbumScore,
  formatCount,
  formatRating,
} from '../../utils/format';
import { ImageCover, ImageFigure, ImageText, useUnit } from './imageParts';

const MAX_SINGLE_COLUMN_LENGTH = 18;
const MAX_LISTED_TRACK_COUNT = 80;

function RatingBar({ rating }) {
  const { colors } = useTheme();
  const unit = useUnit();
  return (
    <View style={{ width: 220 * unit, backgroundColor: colors.border }}>
      <View
        style={{
          width: `${(100 * rating) / MAX_RATING}%`,
          height: 6 * unit,
          backgroundColor: colors.textPrimary,
        }}
      />
    </View>
  );
}

function CardRating({ trackId, size, hasBar }) {
  const rating = useSelector(state => selectVisibleRating(state, trackId));
  const minWidth = 2.2 * size * useUnit();
  return (
    <>
      {hasBar && rating !== null && <RatingBar rating={rating} />}
      <ImageFigure
        size={size}
        font="semibold"
        style={[styles.rating, { minWidth }]}
      >
        {formatRating(rating)}
      </ImageFigure>
    </>
  );
}

function TrackColumn({ tracks, firstNumber, isWide, hasScores }) {
  const unit = useUnit();
  const size = isWide ? 31 : 23;
  const em = size * unit;
  return (
    <View style={[styles.fill, { gap: 0.6 * em }]}>
      {tracks.map(({ id, title }, index) => (
        <View key={id} style={[styles.track, { gap: 0.6 * em }]}>
          <ImageFigure
            size={size}
            color="textSecondary"
            style={{ minWidth: 1.3 * em }}
          >
            {firstNumber + index}
          </ImageFigure>
          <ImageText
            size={size}
            font="medium"
            numberOfLines={isWide ? 2 : 1}
            style={styles.fill}
          >
            {title}
          </ImageText>
          {hasScores && <CardRating trackId={id} size={size} hasBar={isWide} />}
        </View>
      ))}
    </View>
  );
}

/** One album with today's track ratings, apart from what a fresh listen hides. */
export function AlbumCard({ entries: [{ albumId }], hasScores }) {
  const album = useSelector(state => selectAlbum(state, albumId));
  const allTracks = useSelector(state => selectAlbumTracks(state, albumId));
  const isFresh = useSelector(state => selectIsFreshListen(state, albumId));
  const unit = useUnit();
  const tracks = allTracks.slice(0, MAX_LISTED_TRACK_COUNT);
  const isWide = tracks.length <= MAX_SINGLE_COLUMN_LENGTH;
  const columnLength = isWide ? tracks.length : Math.ceil(tracks.length / 2);
  return (
    <>
      <View style={[styles.row, { gap: 40 * unit }]}>
        <ImageCover album={album} size={440} />
        <View style={styles.fill}>
          <ImageText
            size={album.title.length > 30 ? 38 : 54}
            font="semibold"
            numberOfLines={4}
          >
            {album.title}
          </ImageText>
          <ImageText size={32} color="textSecondary" numberOfLines={2}>
            {album.artistName}
          </ImageText>
          <ImageFigure size={32} color="textSecondary">
            {album.year}
          </ImageFigure>
          {hasScores && !isFresh && album.score !== null && (
            <ImageFigure
              size={120}
              font="semibold"
              style={[styles.score, { marginBottom: -30 * unit }]}
            >
              {formatAlbumScore(album)}
            </ImageFigure>
          )}
        </View>
      </View>
      {tracks.length > 0 && (
        <View style={[styles.row, { gap: 48 * unit, marginTop: 12 * unit }]}>
          {(isWide ? [0] : [0, columnLength]).map(startIndex => (
            <TrackColumn
              key={startIndex}
              tracks={tracks.slice(startIndex, startIndex + columnLength)}
              firstNumber={startIndex + 1}
              isWide={isWide}
              hasScores={hasScores}
            />
          ))}
        </View>
      )}
      {allTracks.length > tracks.length && (
        <ImageText size={23} color="textSecondary">
          {`and ${formatCount(allTracks.length - tracks.length, 'more track')}`}
        </ImageText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  score: { marginTop: 'auto' },
  track: { flexDirection: 'row', alignItems: 'center' },
  rating: { textAlign: 'right' },
});
