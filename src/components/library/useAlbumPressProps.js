import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useDispatch } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { albumChosen } from '../../store/albumLists/listPlaybackSlice';
import { TapGuardContext } from '../ui/TapGuardContext';
import { AlbumActionsSheet } from './AlbumActionsSheet';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Album actions' }];

/**
 * The props of a touchable that represents an album: a tap opens it, and a long press
 * offers its actions. `albumListId` is the list that shows it.
 */
export function useAlbumPressProps(albumId, albumListId = null) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const tapGuard = useContext(TapGuardContext);
  const { openSheet } = useOverlay();

  function showActions() {
    tapGuard.consumeTouch();
    dispatch(albumChosen({ albumId, albumListId }));
    openSheet(AlbumActionsSheet, { albumId, albumListId });
  }

  return {
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: showActions,
    onLongPress: showActions,
    onPress: () => {
      dispatch(albumChosen({ albumId, albumListId }));
      navigation.navigate('Album', { albumId });
    },
  };
}
