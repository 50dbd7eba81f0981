import { DetailScreen } from '../components/nav/Screen';

export function AccountScreen() {
  return <DetailScreen />;
}
