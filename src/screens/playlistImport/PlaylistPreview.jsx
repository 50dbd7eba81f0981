import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionBar } from '../../components/nav/ActionBar';
import { PageList } from '../../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../../components/nav/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useRunAction } from '../../hooks/useRunAction';
import { planPlaylist } from '../../lib/m3u/planPlaylist';
import { importPlaylist } from '../../store/m3u/thunks';
import { ImportCounts } from '../ratingImport/ImportCounts';
import { ListPicker } from '../ratingImport/ListPicker';
import { EntryRow } from './EntryRow';

const LISTS = [
  {
    name: 'matched',
    label: 'Matched',
    description: 'These make up the playlist, in this order.',
  },
  {
    name: 'ambiguous',
    label: 'Ambiguous',
    description: 'Left out unless you tap one and choose its match.',
  },
  {
    name: 'unmatched',
    label: 'Not found',
    description: 'Not in your library under these names.',
  },
  {
    name: 'repeated',
    label: 'Repeated',
    description: 'A playlist holds each track once, where it first appears.',
  },
];

const hasUndecodedText = ({ entry }) =>
  (entry.path + entry.label).includes('\ufffd');

/** `preview` is the result of `pickPlaylistFile`. */
export function PlaylistPreview({ preview: { fileName, name, records } }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [trackIdsByRecordId, setTrackIdsByRecordId] = useState({});
  const [listName, setListName] = useState(null);
  const [isApplying, setIsApplying] = useState(false);
  const plan = planPlaylist(records, trackIdsByRecordId);
  const lists = LISTS.filter(item => plan[item.name].length > 0);
  const list = lists.find(item => item.name === listName) ?? lists[0];

  const chooseTrack = (recordId, trackId) =>
    setTrackIdsByRecordId(trackIds => ({ ...trackIds, [recordId]: trackId }));

  async function handleApplyPress() {
    setIsApplying(true);
    const { isSuccess, result: playlistId } = await runAction(
      importPlaylist({
        name,
        trackIds: plan.matched.map(record => record.trackId),
      }),
    );
    if (isSuccess && navigation.isFocused()) {
      navigation.replace('Playlist', { playlistId });
    } else {
      setIsApplying(false);
    }
  }

  return (
    <DetailScreen title="Review import">
      <PageList
        data={plan[list.name]}
        renderItem={({ item }) => (
          <EntryRow record={item} onChoose={chooseTrack} />
        )}
        ListHeaderComponent={
          <>
            <PageTitle title="Review import" description={fileName} />
            <ImportCounts
              counts={{ playlistTrackCount: plan.matched.length }}
            />
            {plan.unmatched.some(hasUndecodedText) && (
              <Notice
                title="Some letters can’t be read"
                detail="This file isn’t UTF-8 text. Export it as M3U8 to match names with accents too."
              />
            )}
            <ListPicker
              plan={plan}
              lists={lists}
              list={list}
              onChange={setListName}
            />
          </>
        }
      />
      <ActionBar>
        <Button
          variant="primary"
          label="Apply import"
          isBusy={isApplying}
          disabled={plan.matched.length === 0}
          onPress={handleApplyPress}
        />
      </ActionBar>
    </DetailScreen>
  );
}
