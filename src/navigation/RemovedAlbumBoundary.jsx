import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../components/nav/Screen';
import { selectAlbum } from '../store/library/entitySelectors';

function ClosingScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation]);
  return <Screen />;
}

/** Closes a route whose `albumId` names an album that the user has removed. */
export function RemovedAlbumBoundary({ children }) {
  const albumId = useRoute().params?.albumId ?? null;
  const isRemoved = useSelector(
    state => albumId !== null && selectAlbum(state, albumId) === null,
  );
  return isRemoved ? <ClosingScreen /> : children;
}
