import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { describeSummary } from '../../lib/playlists/summary';
import { LOCKED } from '../../store/lock/guards';
import {
  selectPlaylist,
  selectPlaylistSummary,
} from '../../store/playlists/selectors';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { MosaicThumbnail } from './Mosaic';
import { useEvaluationTime } from './useEvaluationTime';

const MOSAIC_SIZE = 58;

/** Opens the playlist. */
export const PlaylistRow = memo(function PlaylistRow({ playlistId }) {
  const navigation = useNavigation();
  const time = useEvaluationTime();
  const playlist = useSelector(state => selectPlaylist(state, playlistId));
  const summary = useSelector(
    state => playlist && selectPlaylistSummary(state, playlist, time),
  );
  return (
    playlist && (
      <ListRow
        leading={
          <MosaicThumbnail
            albumIds={summary.albumIds}
            icon={summary === LOCKED ? 'lock' : 'list'}
            size={MOSAIC_SIZE}
          />
        }
        title={playlist.name}
        detail={summary === LOCKED ? 'Locked' : describeSummary(summary)}
        trailing={playlist.type === 'smart' && <Badge label="Smart" />}
        numberOfLines={2}
        onPress={() => navigation.navigate('Playlist', { playlistId })}
      />
    )
  );
});
