import { DetailScreen } from '../components/nav/Screen';

export function CompareScreen() {
  return <DetailScreen />;
}
