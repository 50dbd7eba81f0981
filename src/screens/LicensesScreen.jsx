import { DetailScreen } from '../components/nav/Screen';

export function LicensesScreen() {
  return <DetailScreen />;
}
