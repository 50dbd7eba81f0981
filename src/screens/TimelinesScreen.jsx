import { TabScreen } from '../components/nav/Screen';

export function TimelinesScreen() {
  return <TabScreen />;
}
