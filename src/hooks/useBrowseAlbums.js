import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { NO_ALBUM_FILTER } from '../lib/albumFilter/criteria';
import {
  libraryFilterChanged,
  preferencesChanged,
} from '../store/preferences/preferencesSlice';

/** Returns a function that opens the Library's grid of all albums. */
export function useBrowseAlbums() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return () => {
    dispatch(preferencesChanged({ libraryTab: 'albums' }));
    dispatch(libraryFilterChanged(NO_ALBUM_FILTER));
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  };
}
