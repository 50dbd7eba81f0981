// `getComponent` defers evaluating a screen's module until its first visit.
export const TAB_ROUTES = [
  {
    name: 'Library',
    icon: 'grid',
    getComponent: () => require('../screens/LibraryScreen').LibraryScreen,
  },
  {
    name: 'Rankings',
    icon: 'ranking',
    getComponent: () => require('../screens/RankingsScreen').RankingsScreen,
  },
  {
    name: 'Timelines',
    icon: 'clock',
    getComponent: () => require('../screens/TimelinesScreen').TimelinesScreen,
  },
  {
    name: 'Playlists',
    icon: 'list',
    getComponent: () => require('../screens/PlaylistsScreen').PlaylistsScreen,
  },
];

// The PIN entry covers a route with `isProtected` while the app is locked.
export const STACK_ROUTES = [
  {
    name: 'Artist',
    getComponent: () => require('../screens/ArtistScreen').ArtistScreen,
  },
  {
    name: 'Album',
    getComponent: () => require('../screens/AlbumScreen').AlbumScreen,
  },
  {
    name: 'LinerNotes',
    hidesTabBar: true,
    // The page animates itself, as the back of the album's cover.
    options: { animation: 'fade' },
    getComponent: () => require('../screens/LinerNotesScreen').LinerNotesScreen,
  },
  {
    name: 'RateTracks',
    hidesTabBar: true,
    getComponent: () => require('../screens/RateTracksScreen').RateTracksScreen,
  },
  {
    name: 'Note',
    hidesTabBar: true,
    getComponent: () => require('../screens/NoteScreen').NoteScreen,
  },
  {
    name: 'Scoring',
    isProtected: true,
    getComponent: () => require('../screens/ScoringScreen').ScoringScreen,
  },
  {
    name: 'Compare',
    getComponent: () => require('../screens/CompareScreen').CompareScreen,
  },
  {
    name: 'Ties',
    isProtected: true,
    hidesTabBar: true,
    getComponent: () => require('../screens/TiesScreen').TiesScreen,
  },
  {
    name: 'ShareImage',
    isProtected: true,
    hidesTabBar: true,
    getComponent: () => require('../screens/ShareImageScreen').ShareImageScreen,
  },
  {
    name: 'Year',
    getComponent: () => require('../screens/YearScreen').YearScreen,
  },
  {
    name: 'YearAlbums',
    getComponent: () => require('../screens/YearAlbumsScreen').YearAlbumsScreen,
  },
  {
    name: 'Diary',
    getComponent: () => require('../screens/DiaryScreen').DiaryScreen,
  },
  {
    name: 'MetadataEditor',
    isProtected: true,
    hidesTabBar: true,
    getComponent: () =>
      require('../screens/MetadataEditorScreen').MetadataEditorScreen,
  },
  {
    name: 'ManualAlbum',
    isProtected: true,
    hidesTabBar: true,
    getComponent: () =>
      require('../screens/ManualAlbumScreen').ManualAlbumScreen,
  },
  {
    name: 'LinkFiles',
    isProtected: true,
    hidesTabBar: true,
    getComponent: () => require('../screens/LinkFilesScreen').LinkFilesScreen,
  },
  {
    name: 'ReviewChanges',
    isProtected: true,
    getComponent: () =>
      require('../screens/ReviewChangesScreen').ReviewChangesScreen,
  },
  {
    name: 'Playlist',
    getComponent: () => require('../screens/PlaylistScreen').PlaylistScreen,
  },
  {
    name: 'ImportPlaylist',
    hidesTabBar: true,
    getComponent: () =>
      require('../screens/ImportPlaylistScreen').ImportPlaylistScreen,
  },
  {
    name: 'AlbumList',
    getComponent: () => require('../screens/AlbumListScreen').AlbumListScreen,
  },
  {
    name: 'PickAlbum',
    hidesTabBar: true,
    getComponent: () => require('../screens/PickAlbumScreen').PickAlbumScreen,
  },
  {
    name: 'SmartPlaylistEditor',
    hidesTabBar: true,
    getComponent: () =>
      require('../screens/SmartPlaylistEditorScreen').SmartPlaylistEditorScreen,
  },
  {
    name: 'Search',
    getComponent: () => require('../screens/SearchScreen').SearchScreen,
  },
  {
    name: 'Settings',
    getComponent: () => require('../screens/SettingsScreen').SettingsScreen,
  },
  {
    name: 'Snapshots',
    isProtected: true,
    getComponent: () => require('../screens/SnapshotsScreen').SnapshotsScreen,
  },
  {
    name: 'Directories',
    getComponent: () =>
      require('../screens/DirectoriesScreen').DirectoriesScreen,
  },
  {
    name: 'HiddenAlbums',
    getComponent: () =>
      require('../screens/HiddenAlbumsScreen').HiddenAlbumsScreen,
  },
  {
    name: 'Account',
    isProtected: true,
    hidesTabBar: true,
    getComponent: () => require('../screens/AccountScreen').AccountScreen,
  },
  {
    name: 'ImportRatings',
    isProtected: true,
    hidesTabBar: true,
    getComponent: () =>
      require('../screens/ImportRatingsScreen').ImportRatingsScreen,
  },
  {
    name: 'Licenses',
    getComponent: () => require('../screens/LicensesScreen').LicensesScreen,
  },
];
