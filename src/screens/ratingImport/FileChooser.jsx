import { useRunAction } from '../../hooks/useRunAction';
import { pickImportFile } from '../../store/ratingImport/thunks';
import { FilePrompt } from './FilePrompt';
import { ImportFailure } from './ImportFailure';

const FORMATS = [
  {
    title: 'iTunes or Apple Music',
    detail:
      'Ratings and play counts. On your computer, choose File › Library › Export Library.',
  },
  {
    title: 'RateYourMusic',
    detail: 'Album scores and reviews, from the export on your profile page.',
  },
  {
    title: 'Album of the Year',
    detail: 'Album scores with their dates, from the CSV export.',
  },
  {
    title: 'Discogs',
    detail: 'Album scores and notes, from the export of your collection.',
  },
  {
    title: 'Your spreadsheet, or a Verso export',
    detail:
      'An Excel or CSV file, in any layout. You can say what each column holds.',
  },
];

export function FileChooser() {
  const runAction = useRunAction();
  return (
    <FilePrompt
      title="Import ratings"
      formats={FORMATS}
      onChoosePress={() => runAction(pickImportFile())}
    >
      <ImportFailure />
    </FilePrompt>
  );
}
