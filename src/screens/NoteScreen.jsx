import { DetailScreen } from '../components/nav/Screen';

export function NoteScreen() {
  return <DetailScreen />;
}
