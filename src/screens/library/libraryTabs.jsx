import { AlbumTile, ArtistTile } from '../../components/library/Tiles';
import {
  selectAlbumList,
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

const ALL_MISSING_STATE = {
  icon: 'album',
  title: 'No music on this device',
  message:
    'Your albums are hidden, or their files are missing. Their ratings and notes are kept: Settings can show them again.',
};

const renderArtistTile = (id, size) => <ArtistTile id={id} size={size} />;
const renderAlbumTile = (id, size) => <AlbumTile id={id} size={size} />;
const renderUnratedTile = (id, size) => (
  <AlbumTile id={id} size={size} showsRatedCount />
);

export const LIBRARY_TABS = [
  {
    value: 'artists',
    label: 'Artists',
    sortPreference: 'artistSort',
    sortOptions: SORT_OPTIONS,
    selectItems: selectArtistList,
    renderTile: renderArtistTile,
    emptyState: ALL_MISSING_STATE,
  },
  {
    value: 'albums',
    label: 'Albums',
    sortPreference: 'albumSort',
    sortOptions: SORT_OPTIONS,
    selectItems: selectAlbumList,
    renderTile: renderAlbumTile,
    emptyState: ALL_MISSING_STATE,
  },
  {
    value: 'unrated',
    label: 'Unrated',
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
