import { SegmentedTabs } from '../ui/SegmentedTabs';

const OPTIONS = [
  { value: 'album', label: 'Albums' },
  { value: 'track', label: 'Songs' },
];

export function EntityTabs({ entity, onChange }) {
  return <SegmentedTabs options={OPTIONS} value={entity} onChange={onChange} />;
}
