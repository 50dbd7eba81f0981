import { useState } from 'react';
import { ActionBar } from '../components/nav/ActionBar';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { ListRow } from '../components/ui/ListRow';
import { Section } from '../components/ui/Section';
import { useRunAction } from '../hooks/useRunAction';
import { pickPlaylistFile } from '../store/m3u/thunks';
import { PlaylistPreview } from './playlistImport/PlaylistPreview';

export function ImportPlaylistScreen() {
  const runAction = useRunAction();
  const [isReading, setIsReading] = useState(false);
  const [preview, setPreview] = useState(null);

  async function handleChoosePress() {
    setIsReading(true);
    setPreview((await runAction(pickPlaylistFile())).result);
    setIsReading(false);
  }

  return preview ? (
    <PlaylistPreview preview={preview} />
  ) : (
    <DetailScreen>
      <PageScrollView>
        <PageTitle
          title="Import playlist"
          description="You’ll see what matches your library before anything changes."
        />
        <Section title="Files that work">
          <ListRow
            title="M3U and M3U8"
            detail="Most players can export these. Songs are found by their folder and file name, or by artist, title and length."
          />
        </Section>
      </PageScrollView>
      <ActionBar>
        <Button
          variant="primary"
          label="Choose a file"
          isBusy={isReading}
          onPress={handleChoosePress}
        />
      </ActionBar>
    </DetailScreen>
  );
}
