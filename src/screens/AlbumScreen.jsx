import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PageList } from '../components/nav/PageScroll';
import { DetailScreen } from '../components/nav/Screen';
import { Spinner } from '../components/ui/ProgressBar';
import { Caption, Label } from '../components/ui/Text';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../store/library/entitySelectors';
import { sizes } from '../theme/tokens';
import { groupItems } from '../utils/collections';
import { formatCount, formatDuration, joinDetails } from '../utils/format';
import { AlbumHeader, useArtworkSize } from './album/AlbumHeader';
import { AlbumHistory } from './album/AlbumHistory';
import { AlbumMenuButton } from './album/AlbumMenuButton';
import { AlbumNotes } from './album/AlbumNotes';
import { AlbumTrackRow } from './album/AlbumTrackRow';

function insertDiscHeadings(tracks) {
  const tracksByDisc = groupItems(tracks, track => track.disc);
  if (tracksByDisc.size < 2) {
    return tracks;
  }
  return Array.from(tracksByDisc).flatMap(([disc, discTracks]) => [
    { id: `disc ${disc}`, heading: `Disc ${disc}` },
    ...discTracks,
  ]);
}

const getItemType = item => (item.heading ? 'heading' : 'track');

const renderItem = ({ item }) =>
  item.heading ? (
    <Label role="heading" style={styles.discHeading}>
      {item.heading}
    </Label>
  ) : (
    <AlbumTrackRow trackId={item.id} />
  );

function AlbumFooter({ albumId, tracks }) {
  const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
  return (
    <>
      <Caption style={styles.length}>
        {joinDetails(
          formatCount(tracks.length, 'track'),
          formatDuration(durationSec),
        )}
      </Caption>
      <AlbumHistory albumId={albumId} />
      <AlbumNotes albumId={albumId} />
    </>
  );
}

export function AlbumScreen({ route }) {
  const album = useSelector(state => selectAlbum(state, route.params.albumId));
  const tracks = useSelector(state =>
    selectAlbumTracks(state, route.params.albumId),
  );
  const items = useMemo(() => insertDiscHeadings(tracks), [tracks]);
  const artworkSize = useArtworkSize();
  const isLoading = tracks.length < album.trackIds.length;
  return (
    <DetailScreen
      title={album.title}
      titleOffset={artworkSize + sizes.header}
      toolbar={<AlbumMenuButton album={album} />}
    >
      <PageList
        key={album.id}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ListHeaderComponent={<AlbumHeader album={album} />}
        ListFooterComponent={
          isLoading ? (
            <Spinner />
          ) : (
            <AlbumFooter albumId={album.id} tracks={tracks} />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  discHeading: { paddingTop: 18, paddingBottom: 4 },
  length: { marginTop: 10 },
});
