import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScoreBar } from '../../components/charts/ScoreBar';
import { Artwork } from '../../components/library/Artwork';
import { NotOnDeviceMark } from '../../components/library/NotOnDeviceMark';
import { OverrideMark } from '../../components/library/OverrideMark';
import { Icon } from '../../components/ui/Icon';
import { Caption, Label, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePageLayout } from '../../hooks/usePageLayout';
import { selectAlbum } from '../../store/library/entitySelectors';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import {
  describeOverride,
  formatAlbumScore,
  formatCount,
  formatScore,
} from '../../utils/format';

const COLUMN_GAP = 14;

function BestAlbum({ artist, size }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const album = useSelector(state => selectAlbum(state, artist.bestAlbum?.id));
  if (album === null) {
    return (
      <>
        <View
          style={[
            styles.emptyTile,
            { height: size, borderColor: colors.border },
          ]}
        >
          <Icon name="album" color="control" />
        </View>
        <Caption style={styles.albumTitle}>Nothing rated yet</Caption>
      </>
    );
  }
  const scoreText = formatAlbumScore(album);
  return (
    <Touchable
      aria-label={`Best album by ${artist.name}: ${album.title}, ${scoreText}${album.isOverridden ? `, ${describeOverride(album)}` : ''}`}
      onPress={() => navigation.navigate('Album', { albumId: album.id })}
      style={styles.fill}
    >
      <Artwork
        artworkUri={album.artworkUri}
        title={album.title}
        artistName={album.artistName}
        size={size}
        isMissing={album.missing}
      />
      <Text variant="rowTitle" numberOfLines={2} style={styles.albumTitle}>
        {album.title}
      </Text>
      <Text variant="rowValue">{scoreText}</Text>
      {album.isOverridden && <OverrideMark album={album} />}
      {album.isManual && <NotOnDeviceMark />}
    </Touchable>
  );
}

function useColumnWidth(columnCount) {
  const { contentWidth } = usePageLayout();
  return Math.floor((contentWidth + COLUMN_GAP) / columnCount) - COLUMN_GAP;
}

/** One column for each of `artists`: average score, rated album count and best album. */
export function ComparisonSummary({ artists }) {
  const width = useColumnWidth(artists.length);
  const { colors } = useTheme();
  const highestScore = Math.max(
    ...artists.map(artist => artist.averageScore ?? 0),
  );
  const renderRow = renderCell => (
    <View style={styles.row}>
      {artists.map(artist => (
        <View key={artist.id} style={{ width }}>
          {renderCell(artist)}
        </View>
      ))}
    </View>
  );
  return (
    <>
      <Label role="heading" style={styles.heading}>
        Average album score
      </Label>
      <View style={[styles.row, styles.bars, { borderColor: colors.control }]}>
        {artists.map(({ id, name, averageScore }) => (
          <ScoreBar
            key={id}
            label={`${name}: ${averageScore === null ? 'no average yet' : `average ${formatScore(averageScore)}`}`}
            score={averageScore}
            width={width}
            isHighlighted={averageScore === highestScore}
          />
        ))}
      </View>
      {renderRow(({ name, ratedAlbumCount }) => (
        <>
          <Text variant="rowTitle" numberOfLines={2} style={styles.fill}>
            {name}
          </Text>
          <Caption>
            {ratedAlbumCount === 0
              ? 'No rated albums'
              : formatCount(ratedAlbumCount, 'rated album')}
          </Caption>
        </>
      ))}
      <Label role="heading" style={[styles.heading, styles.bestHeading]}>
        Best album
      </Label>
      {renderRow(artist => (
        <BestAlbum artist={artist} size={width} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 14, marginBottom: 10 },
  bestHeading: { marginTop: 22, marginBottom: 8 },
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  bars: { marginBottom: 8, borderBottomWidth: 1 },
  // A one-line name grows to the height of its row, so that the figures align.
  fill: { flexGrow: 1 },
  albumTitle: { flexGrow: 1, marginTop: 6 },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
  },
});
