import { useSelector } from 'react-redux';
import { AlbumListRow } from '../components/albumLists/AlbumListRow';
import { PageList } from '../components/nav/PageScroll';
import { PageTitle, TabScreen } from '../components/nav/Screen';
import { PlaylistRow } from '../components/playlists/PlaylistRow';
import {
  useCreateAlbumList,
  useCreatePlaylist,
} from '../components/playlists/useNamePrompts';
import { Button } from '../components/ui/Button';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { ListHeading } from '../components/ui/ListHeading';
import { Spinner } from '../components/ui/Spinner';
import { useOverlay } from '../hooks/useOverlay';
import { LISTEN_LATER } from '../lib/albumLists/items';
import { selectAlbumLists } from '../store/albumLists/selectors';
import { selectPlaylists } from '../store/playlists/selectors';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { TemplateList } from './playlists/TemplateList';

const ITEM_RENDERERS = {
  heading: title => <ListHeading>{title}</ListHeading>,
  albumList: id => <AlbumListRow albumListId={id} />,
  playlist: id => <PlaylistRow playlistId={id} />,
};

const renderItem = ({ item }) => ITEM_RENDERERS[item.type](item.value);

const getItemType = item => item.type;

const createItem = (type, value) => ({ id: `${type} ${value}`, type, value });

const createGroupItems = (title, type, rows) =>
  rows.length === 0
    ? []
    : [
        createItem('heading', title),
        ...rows.map(row => createItem(type, row.id)),
      ];

export function PlaylistsScreen({ navigation }) {
  const { showMenu } = useOverlay();
  const createPlaylist = useCreatePlaylist();
  const createAlbumList = useCreateAlbumList();
  const isHydrated = useSelector(selectIsHydrated);
  const playlists = useSelector(selectPlaylists);
  const albumLists = [LISTEN_LATER, ...useSelector(selectAlbumLists)];
  const items = [
    ...createGroupItems('Albums', 'albumList', albumLists),
    ...createGroupItems('Songs', 'playlist', playlists),
  ];

  async function openNewAlbumList() {
    const albumList = await createAlbumList();
    if (albumList !== null) {
      navigation.navigate('AlbumList', { albumListId: albumList.id });
    }
  }

  async function openNewPlaylist() {
    const playlist = await createPlaylist();
    if (playlist !== null) {
      navigation.navigate('Playlist', { playlistId: playlist.id });
    }
  }

  const showCreateMenu = () =>
    showMenu({
      title: 'New playlist',
      options: [
        {
          icon: 'grid',
          label: 'Album list',
          detail: 'Whole albums, played one at a time',
          onPress: openNewAlbumList,
        },
        {
          icon: 'list',
          label: 'Playlist',
          detail: 'Tracks you pick, in your own order',
          onPress: openNewPlaylist,
        },
        {
          icon: 'filter',
          label: 'Smart playlist',
          detail: 'Fills itself from your ratings, notes and plays',
          onPress: () => navigation.navigate('SmartPlaylistEditor'),
        },
        {
          icon: 'download',
          label: 'Import playlist',
          detail: 'From an M3U or M3U8 file',
          onPress: () => navigation.navigate('ImportPlaylist'),
        },
      ],
    });

  const emptyState = (
    <EmptyState
      icon="list"
      title="No playlists yet"
      message="Pick tracks yourself, or let your ratings and notes choose them."
    >
      <Button
        variant="primary"
        label="Create a playlist"
        onPress={showCreateMenu}
      />
    </EmptyState>
  );

  return (
    <TabScreen>
      <PageList
        data={isHydrated ? items : null}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={
          <PageTitle
            title="Playlists"
            action={
              <Chip
                label="New"
                icon="add"
                aria-label="New playlist"
                onPress={showCreateMenu}
              />
            }
          />
        }
        ListFooterComponent={
          isHydrated ? (
            <>
              {playlists.length === 0 && emptyState}
              <TemplateList playlists={playlists} />
            </>
          ) : (
            <Spinner />
          )
        }
      />
    </TabScreen>
  );
}
