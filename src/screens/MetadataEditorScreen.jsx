import { DetailScreen } from '../components/nav/Screen';

export function MetadataEditorScreen() {
  return <DetailScreen />;
}
