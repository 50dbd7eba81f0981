import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumRow, TrackRow } from '../../components/library/MediaRows';
import { PageList } from '../../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../../components/nav/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListHeading } from '../../components/ui/ListHeading';
import { SearchField } from '../../components/ui/SearchField';
import { Spinner } from '../../components/ui/Spinner';
import { Caption } from '../../components/ui/Text';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { formatCount, formatPosition } from '../../utils/format';
import { useCandidateItems } from './useCandidateItems';

const getItemType = item => (item.heading ? 'heading' : 'candidate');

function AlbumCandidate({ id, onPress }) {
  const { trackIds } = useSelector(state => selectAlbum(state, id));
  return (
    <AlbumRow
      albumId={id}
      artworkSize={48}
      trailing={<Caption>{formatCount(trackIds.length, 'track')}</Caption>}
      onPress={onPress}
    />
  );
}

function TrackCandidate({ id, onPress }) {
  const track = useSelector(state => selectTrack(state, id));
  return (
    track && (
      <TrackRow
        trackId={id}
        trailing={<Caption>{formatPosition(track.durationSec)}</Caption>}
        onPress={onPress}
      />
    )
  );
}

export function CandidatePicker({ albumId, trackId, onPick }) {
  const [searchText, setSearchText] = useState('');
  const items = useCandidateItems({ albumId, trackId, searchText });
  const title = useSelector(
    state =>
      (selectTrack(state, trackId) ?? selectAlbum(state, albumId))?.title,
  );
  const isAlbum = trackId === undefined;
  const noun = isAlbum ? 'album' : 'song';
  const Candidate = isAlbum ? AlbumCandidate : TrackCandidate;

  const renderItem = ({ item }) =>
    item.heading ? (
      <ListHeading>{item.heading}</ListHeading>
    ) : (
      <Candidate id={item.id} onPress={() => onPick(item.id)} />
    );

  return (
    <DetailScreen
      toolbar={
        <SearchField
          label={`Search ${noun}s`}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.searchField}
        />
      }
    >
      <PageList
        key={searchText === ''}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ListHeaderComponent={
          searchText === '' ? (
            <PageTitle
              title="Link to other files"
              description={`Choose the ${noun} that replaces “${title}”. Your ratings and notes carry over.`}
            />
          ) : null
        }
        ListEmptyComponent={
          items === null ? (
            <Spinner />
          ) : (
            <EmptyState
              icon="search"
              title={searchText === '' ? 'No likely match' : 'Nothing found'}
              message={`Search by title or artist. If the new ${noun} isn’t on this device yet, add it first.`}
            />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  searchField: { flex: 1, marginRight: 16 },
});
