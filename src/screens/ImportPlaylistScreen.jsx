import { useState } from 'react';
import { DetailScreen } from '../components/nav/Screen';
import { useRunAction } from '../hooks/useRunAction';
import { pickPlaylistFile } from '../store/m3u/thunks';
import { PlaylistPreview } from './playlistImport/PlaylistPreview';
import { FilePrompt } from './ratingImport/FilePrompt';

const FORMATS = [
  {
    title: 'M3U and M3U8',
    detail:
      'Most players can export these. Songs are found by their folder and file name, or by artist, title and length.',
  },
];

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
      <FilePrompt
        title="Import playlist"
        formats={FORMATS}
        isBusy={isReading}
        onChoosePress={handleChoosePress}
      />
    </DetailScreen>
  );
}
