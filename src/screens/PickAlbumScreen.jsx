import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ActionBar } from '../components/nav/ActionBar';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { ChipBar, ChipGroup } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { Spinner } from '../components/ui/Spinner';
import { useBrowseAlbums } from '../hooks/useBrowseAlbums';
import { LENGTH_RANGES } from '../lib/albumFilter/criteria';
import { selectIsLocked } from '../store/lock/lockSlice';
import { createAlbumPicker } from '../store/picks/thunks';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { PickRow } from './pickAlbum/PickRow';

const LENGTH_OPTIONS = [null, ...LENGTH_RANGES].map((range, index) => ({
  value: index,
  label: range?.label ?? 'Any length',
  range,
}));

// The picks are read on mounting, so that store updates do not change them.
function Picks({ lengthRange }) {
  const dispatch = useDispatch();
  const [getPicks] = useState(() => dispatch(createAlbumPicker()));
  const picks = getPicks(lengthRange);
  return picks.length > 0 ? (
    <View style={styles.picks}>
      {picks.map(pick => (
        <PickRow key={pick.albumId} {...pick} />
      ))}
    </View>
  ) : (
    <EmptyState
      icon="album"
      title="Nothing to suggest"
      message={
        lengthRange === null
          ? 'Browse your albums, and save a few to Listen later for next time.'
          : 'Try another length, or browse all your albums.'
      }
    />
  );
}

/** A new `route.params.playId` recomputes the picks, after another album has ended. */
export function PickAlbumScreen({ route }) {
  const browseAlbums = useBrowseAlbums();
  const isHydrated = useSelector(selectIsHydrated);
  const isLocked = useSelector(selectIsLocked);
  const [lengthIndex, setLengthIndex] = useState(0);
  return (
    <DetailScreen title="Pick an album">
      <PageScrollView contentStyle={styles.content}>
        <PageTitle title="Pick an album" />
        <ChipBar>
          <ChipGroup
            label="Length"
            options={LENGTH_OPTIONS}
            value={lengthIndex}
            onChange={setLengthIndex}
          />
        </ChipBar>
        {isHydrated ? (
          <Picks
            key={`${isLocked} ${route.params?.playId}`}
            lengthRange={LENGTH_OPTIONS[lengthIndex].range}
          />
        ) : (
          <Spinner />
        )}
      </PageScrollView>
      <ActionBar>
        <Button label="Browse all albums" onPress={browseAlbums} />
      </ActionBar>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 14 },
  picks: { gap: 14, marginTop: 8 },
});
