import { ActionBar } from '../../components/nav/ActionBar';
import { PageScrollView } from '../../components/nav/PageScroll';
import { PageTitle } from '../../components/nav/Screen';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useRunAction } from '../../hooks/useRunAction';
import { pickImportFile } from '../../store/ratingImport/thunks';
import { ImportFailure } from './ImportFailure';

const SOURCES = [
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
    <>
      <PageScrollView>
        <PageTitle
          title="Import ratings"
          description="You’ll see what matches your library before anything changes."
        />
        <ImportFailure />
        <Section title="Files that work">
          {SOURCES.map(source => (
            <ListRow key={source.title} {...source} />
          ))}
        </Section>
      </PageScrollView>
      <ActionBar>
        <Button
          variant="primary"
          label="Choose a file"
          onPress={() => runAction(pickImportFile())}
        />
      </ActionBar>
    </>
  );
}
