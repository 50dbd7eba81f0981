import { TRACK_KINDS } from '../../lib/tables/schema';

export const TRACK_KIND_LABELS = {
  normal: 'Normal',
  interlude: 'Interlude',
  hidden: 'Hidden',
};

export const TRACK_KIND_OPTIONS = TRACK_KINDS.map(value => ({
  value,
  label: TRACK_KIND_LABELS[value],
}));
