import { useSelector } from 'react-redux';
import { TabScreen } from '../components/nav/Screen';
import { selectHasAlbums } from '../store/library/listSelectors';
import { EmptyLibrary } from './library/EmptyLibrary';
import { LibraryBrowser } from './library/LibraryBrowser';

export function LibraryScreen() {
  const hasAlbums = useSelector(selectHasAlbums);
  return (
    <TabScreen>{hasAlbums ? <LibraryBrowser /> : <EmptyLibrary />}</TabScreen>
  );
}
