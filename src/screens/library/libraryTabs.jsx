import { AlbumTile, ArtistTile } from '../../components/library/Tiles';
import {
  selectLibraryAlbums,
  selectArtistList,
  selectUnratedAlbumList,
} from '../../store/library/listSelectors';

const ALPHABETICAL_OPTION = {
  value: 'alphabetical',
  label: 'A–Z',
  hasIndex: true,
};

const SORT_OPTIONS = [
  ALPHABETICAL_OPTION,
  { value: 'score', label: 'Score' },
  { value: 'lastPlayed', label: 'Last played' },
];

const ALBUM_SORT_OPTIONS = [
  ...SORT_OPTIONS,
  { value: 'recentlyAdded', label: 'Recently added' },
  { value: 'year', label: 'Release year' },
  { value: 'longestUnheard', label: 'Longest unheard' },
  { value: 'mostPlayed', label: 'Most played' },
];

const ALL_MISSING_STATE = {
  icon: 'album',
  title: 'No music on this device',
  message:
    'Your albums are hidden, or their files are missing. Their ratings and notes are kept: Settings can show them again.',
};

const renderArtistTile = tileProps => <ArtistTile {...tileProps} />;
const renderAlbumTile = tileProps => <AlbumTile {...tileProps} />;
const renderUnratedTile = tileProps => (
  <AlbumTile {...tileProps} showsRatedCount />
);

export const LIBRARY_TABS = [
  {
    value: 'artists',
    label: 'Artists',
    noun: 'artist',
    sortPreference: 'artistSort',
    sortOptions: SORT_OPTIONS,
    selectItems: selectArtistList,
    renderTile: renderArtistTile,
    emptyState: ALL_MISSING_STATE,
  },
  {
    value: 'albums',
    label: 'Albums',
    noun: 'album',
    isFilterable: true,
    sortPreference: 'albumSort',
    sortOptions: ALBUM_SORT_OPTIONS,
    selectItems: selectLibraryAlbums,
    renderTile: renderAlbumTile,
    emptyState: ALL_MISSING_STATE,
  },
  {
    value: 'unrated',
    label: 'Unrated',
    noun: 'album',
    isFilterable: true,
    sortPreference: 'unratedSort',
    sortOptions: [
      { value: 'artist', label: 'By artist', hasIndex: true },
      ALPHABETICAL_OPTION,
      { value: 'shuffled', label: 'Shuffled' },
    ],
    selectItems: selectUnratedAlbumList,
    renderTile: renderUnratedTile,
    emptyState: {
      icon: 'check',
      title: 'Everything is rated',
      message:
        'Play an old favourite and see whether you still agree with yourself.',
    },
  },
];
