import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumListRow } from '../../components/albumLists/AlbumListRow';
import { AlbumRow } from '../../components/library/MediaRows';
import { useRequestUnlock } from '../../components/lock/useRequestUnlock';
import { ShortPageList } from '../../components/nav/ShortPageList';
import { PlaylistRow } from '../../components/playlists/PlaylistRow';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Heading } from '../../components/ui/Text';
import { useRunAction } from '../../hooks/useRunAction';
import { LOCKED } from '../../store/lock/guards';
import { playAlbum } from '../../store/playback/thunks';
import { selectSearchResults } from '../../store/search/selectors';
import { sizes } from '../../theme/tokens';
import { AddAlbumButton } from '../manualAlbum/AddAlbumButton';
import { PlayableTrackRow } from '../playlist/PlayableTrackRow';
import { ArtistResultRow } from './ArtistResultRow';
import { NoteResultRow } from './NoteResultRow';

const PREVIEW_ROW_COUNT = 3;
const FIRST_PAGE_ROW_COUNT = 100;

const GROUP_TITLES = {
  artists: 'Artists',
  albums: 'Albums',
  tracks: 'Songs',
  notes: 'Notes',
  albumLists: 'Lists',
  playlists: 'Playlists',
};

/** Plays the album from this track. */
const TrackResultRow = memo(function TrackResultRow({ trackId }) {
  const runAction = useRunAction();
  function handlePlay({ albumId }) {
    Keyboard.dismiss();
    runAction(playAlbum({ albumId, trackId }));
  }
  return <PlayableTrackRow trackId={trackId} onPlay={handlePlay} />;
});

const ROW_RENDERERS = {
  artists: id => <ArtistResultRow artistId={id} />,
  albums: id => <AlbumRow albumId={id} />,
  tracks: id => <TrackResultRow trackId={id} />,
  notes: (id, query) => <NoteResultRow noteId={id} query={query} />,
  albumLists: id => <AlbumListRow albumListId={id} />,
  playlists: id => <PlaylistRow playlistId={id} />,
};

function GroupHeading({ group, hasMore, isExpanded, onExpand }) {
  const title = GROUP_TITLES[group];
  return (
    <View style={styles.heading}>
      <Heading>{title}</Heading>
      {isExpanded && <Chip label="Show fewer" onPress={() => onExpand(null)} />}
      {hasMore && (
        <Chip
          label="Show all"
          aria-label={`Show all ${title.toLowerCase()}`}
          onPress={() => onExpand(group)}
        />
      )}
    </View>
  );
}

function createGroupItems(group, ids, maxRowCount) {
  if (ids === LOCKED || ids.length === 0) {
    return [];
  }
  return [
    { id: group, type: 'heading', group, hasMore: ids.length > maxRowCount },
    ...ids
      .slice(0, maxRowCount)
      // Keyed by index, so that a keystroke updates the rows and does not remount them.
      .map((rowId, index) => ({ id: `${group} ${index}`, type: group, rowId })),
  ];
}

const getItemType = item => item.type;

/** A few matches of each group, or every match of `expandedGroup`. */
export const SearchResults = memo(function SearchResults({
  searchIndex,
  query,
  expandedGroup,
  onExpand,
}) {
  const requestUnlock = useRequestUnlock();
  const [expandedLimit, setExpandedLimit] = useState(FIRST_PAGE_ROW_COUNT);
  const isExpanded = expandedGroup !== null;
  if (!isExpanded && expandedLimit !== FIRST_PAGE_ROW_COUNT) {
    setExpandedLimit(FIRST_PAGE_ROW_COUNT);
  }
  const results = useSelector(state =>
    selectSearchResults(
      state,
      searchIndex,
      query,
      isExpanded ? expandedLimit : PREVIEW_ROW_COUNT + 1,
    ),
  );
  const items = isExpanded
    ? createGroupItems(expandedGroup, results[expandedGroup], Infinity)
    : Object.keys(GROUP_TITLES).flatMap(group =>
        createGroupItems(group, results[group], PREVIEW_ROW_COUNT),
      );

  function handleEndReached() {
    if (isExpanded && results[expandedGroup].length === expandedLimit) {
      setExpandedLimit(2 * expandedLimit);
    }
  }

  return (
    <ShortPageList
      key={expandedGroup}
      data={items}
      resetKey={query}
      getItemType={getItemType}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <GroupHeading
            group={item.group}
            hasMore={item.hasMore}
            isExpanded={isExpanded}
            onExpand={onExpand}
          />
        ) : (
          ROW_RENDERERS[item.type](item.rowId, query)
        )
      }
      onEndReached={handleEndReached}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="Nothing found"
          message="Check the spelling, or try fewer words."
        >
          <AddAlbumButton />
        </EmptyState>
      }
      ListFooterComponent={
        results.notes === LOCKED ? (
          <ListRow
            icon="lock"
            title="Unlock to search notes"
            hasChevron
            onPress={requestUnlock}
          />
        ) : null
      }
    />
  );
});

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget + 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 10,
  },
});
