import { DetailScreen } from '../components/nav/Screen';

export function SearchScreen() {
  return <DetailScreen />;
}
