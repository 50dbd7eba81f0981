import { useSelector } from 'react-redux';
import { PageList } from '../components/nav/PageScroll';
import { PageTitle, TabScreen } from '../components/nav/Screen';
import { useOverlay } from '../components/overlay/OverlayContext';
import { PlaylistRow } from '../components/playlists/PlaylistRow';
import { useCreatePlaylist } from '../components/playlists/useCreatePlaylist';
import { Button } from '../components/ui/Button';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { Spinner } from '../components/ui/Spinner';
import { selectPlaylists } from '../store/playlists/selectors';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { TemplateList } from './playlists/TemplateList';

const renderItem = ({ item }) => <PlaylistRow playlistId={item.id} />;

export function PlaylistsScreen({ navigation }) {
  const { showMenu } = useOverlay();
  const createPlaylist = useCreatePlaylist();
  const isHydrated = useSelector(selectIsHydrated);
  const playlists = useSelector(selectPlaylists);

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
        data={isHydrated ? playlists : null}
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
        ListEmptyComponent={isHydrated ? emptyState : null}
        ListFooterComponent={
          isHydrated ? <TemplateList playlists={playlists} /> : <Spinner />
        }
      />
    </TabScreen>
  );
}
