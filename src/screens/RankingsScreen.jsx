import { useState } from 'react';
import { AlbumRow, TrackRow } from '../components/library/MediaRows';
import { RankNumber } from '../components/library/RankNumber';
import { PinGate } from '../components/lock/PinGate';
import { PageList } from '../components/nav/PageScroll';
import { PageTitle, TabScreen } from '../components/nav/Screen';
import { SegmentedTabs } from '../components/ui/SegmentedTabs';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { LOCKED } from '../store/lock/guards';
import {
  selectAlbumRanking,
  selectTrackRanking,
} from '../store/rankings/selectors';

const TABS = [
  { value: 'album', label: 'Albums' },
  { value: 'track', label: 'Songs' },
];

export function RankingsScreen() {
  const [entity, setEntity] = useState('album');
  const rows = useFocusedSelector(
    entity === 'album' ? selectAlbumRanking : selectTrackRanking,
  );
  return (
    <TabScreen>
      {rows === LOCKED ? (
        <PinGate />
      ) : (
        <PageList
          data={rows}
          renderItem={({ item, index }) =>
            entity === 'album' ? (
              <AlbumRow
                albumId={item.id}
                leading={<RankNumber rank={index + 1} />}
              />
            ) : (
              <TrackRow
                trackId={item.id}
                leading={<RankNumber rank={index + 1} />}
              />
            )
          }
          ListHeaderComponent={
            <>
              <PageTitle title="Rankings" />
              <SegmentedTabs
                options={TABS}
                value={entity}
                onChange={setEntity}
              />
            </>
          }
        />
      )}
    </TabScreen>
  );
}
