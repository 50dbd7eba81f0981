import { DetailScreen } from '../components/nav/Screen';

export function ScoringScreen() {
  return <DetailScreen />;
}
