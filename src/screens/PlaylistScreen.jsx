import { DetailScreen } from '../components/nav/Screen';

export function PlaylistScreen() {
  return <DetailScreen />;
}
