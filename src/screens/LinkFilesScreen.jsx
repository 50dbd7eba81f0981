import { DetailScreen } from '../components/nav/Screen';

export function LinkFilesScreen() {
  return <DetailScreen />;
}
