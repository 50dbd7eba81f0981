import { ChangeRow } from './ChangeRow';
import { AmbiguousRow, RecordRow } from './RecordRow';

const renderChangeRow = ({ item }) => <ChangeRow change={item} />;
const renderAmbiguousRow = ({ item }) => <AmbiguousRow record={item} />;
const renderRecordRow = ({ item }) => <RecordRow record={item} />;

/** The lists of a plan, in display order. */
export const PREVIEW_LISTS = [
  {
    name: 'additions',
    label: 'Matched',
    description: 'Found in your library, and new to Verso.',
    renderItem: renderChangeRow,
  },
  {
    name: 'insertions',
    label: 'Without files',
    description:
      'Added as “Not on this device”. They join their files if those arrive.',
    renderItem: renderChangeRow,
  },
  {
    name: 'conflicts',
    label: 'Different',
    description: 'You rated these differently in Verso, or cleared the rating.',
    renderItem: renderChangeRow,
  },
  {
    name: 'ambiguous',
    label: 'Ambiguous',
    description: 'Left out unless you tap one and choose its match.',
    renderItem: renderAmbiguousRow,
  },
  {
    name: 'unmatched',
    label: 'Not found',
    description:
      'Not in your library under these names. Add or rename the music, then import the file again.',
    renderItem: renderRecordRow,
  },
  {
    name: 'invalid',
    label: 'Invalid',
    description: 'Left out. Correct them in the file, then import it again.',
    renderItem: renderRecordRow,
  },
  {
    name: 'unchanged',
    label: 'Unchanged',
    description: 'Verso already has these, or you deleted their note.',
    renderItem: renderChangeRow,
  },
  {
    name: 'skipped',
    label: 'Skipped',
    description: 'These hold nothing to import.',
    renderItem: renderRecordRow,
  },
];
