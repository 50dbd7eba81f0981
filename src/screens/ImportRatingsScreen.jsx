import { DetailScreen } from '../components/nav/Screen';

export function ImportRatingsScreen() {
  return <DetailScreen />;
}
