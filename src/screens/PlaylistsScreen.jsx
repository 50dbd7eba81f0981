import { TabScreen } from '../components/nav/Screen';

export function PlaylistsScreen() {
  return <TabScreen />;
}
