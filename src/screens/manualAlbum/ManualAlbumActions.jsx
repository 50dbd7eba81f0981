import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useOverrideActions } from '../../components/scoring/useOverrideActions';
import { Button } from '../../components/ui/Button';
import { useOverlay } from '../../hooks/useOverlay';
import { selectAlbum } from '../../store/library/entitySelectors';
import { AlbumLinks } from '../album/AlbumLinks';
import { LogListenSheet } from './LogListenSheet';

/** The buttons of the Album page for a manual album. */
export function ManualAlbumActions({ albumId }) {
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const album = useSelector(state => selectAlbum(state, albumId));
  const { editOverride } = useOverrideActions(albumId);

  return (
    <>
      <Button
        variant="primary"
        label={album.isOverridden ? 'Change score' : 'Score album'}
        onPress={() => editOverride({ confirmLabel: 'Save score' })}
      />
      <AlbumLinks
        links={[
          album.trackIds.length > 0 && {
            label: 'Rate tracks',
            onPress: () => navigation.navigate('RateTracks', { albumId }),
          },
          {
            label: 'Log a listen',
            onPress: () => openSheet(LogListenSheet, { albumId }),
          },
          {
            label: 'Edit album',
            onPress: () => navigation.navigate('ManualAlbum', { albumId }),
          },
        ]}
      />
    </>
  );
}
