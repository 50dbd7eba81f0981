import { TabScreen } from '../components/nav/Screen';

export function RankingsScreen() {
  return <TabScreen />;
}
