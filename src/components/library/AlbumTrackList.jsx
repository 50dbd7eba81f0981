import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { groupItems } from '../../utils/collections';
import { ShortPageList } from '../nav/ShortPageList';
import { Label } from '../ui/Text';

function insertDiscHeadings(tracks) {
  const tracksByDisc = groupItems(tracks, track => track.disc);
  if (tracksByDisc.size < 2) {
    return tracks;
  }
  return Array.from(tracksByDisc).flatMap(([disc, discTracks]) => [
    { id: `disc ${disc}`, heading: `Disc ${disc}` },
    ...discTracks,
  ]);
}

const getItemType = item => (item.heading ? 'heading' : 'track');

/** A `PageList` of one album's `tracks`, under disc headings if it has several discs. */
export function AlbumTrackList({ tracks, renderTrack, ...listProps }) {
  const items = useMemo(() => insertDiscHeadings(tracks), [tracks]);
  const renderItem = useCallback(
    ({ item }) =>
      item.heading ? (
        <Label role="heading" style={styles.discHeading}>
          {item.heading}
        </Label>
      ) : (
        renderTrack(item)
      ),
    [renderTrack],
  );
  return (
    <ShortPageList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  discHeading: { paddingTop: 18, paddingBottom: 4 },
});
