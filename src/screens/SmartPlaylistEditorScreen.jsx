import { DetailScreen } from '../components/nav/Screen';

export function SmartPlaylistEditorScreen() {
  return <DetailScreen />;
}
