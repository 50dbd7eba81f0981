import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumHeading } from '../components/library/AlbumHeading';
import { DetailScreen } from '../components/nav/Screen';
import { ShortPageList } from '../components/nav/ShortPageList';
import {
  TRACK_RATING_ROW_HEIGHT,
  TrackRatingRow,
} from '../components/player/TrackRatingRow';
import { useStopPreviewOnUnmount } from '../components/player/useStopPreviewOnUnmount';
import { AlbumScoreButton } from '../components/scoring/AlbumScoreButton';
import { Button } from '../components/ui/Button';
import { Caption } from '../components/ui/Text';
import { usePageLayout } from '../hooks/usePageLayout';
import { selectAlbum } from '../store/library/entitySelectors';
import { selectIsFreshListen } from '../store/ratings/listenSelectors';
import {
  describeOverride,
  describeRatedCount,
  joinDetails,
} from '../utils/format';

const MIN_HEADER_HEIGHT = 120;

const renderTrack = ({ item: trackId }) => <TrackRatingRow trackId={trackId} />;

function ScoreHeading({ albumId }) {
  const { gutter } = usePageLayout();
  const album = useSelector(state => selectAlbum(state, albumId));
  const isFresh = useSelector(state => selectIsFreshListen(state, albumId));
  return (
    <View style={{ paddingHorizontal: gutter }}>
      <AlbumHeading
        albumId={albumId}
        label="Rate tracks"
        score={
          !isFresh && (
            <AlbumScoreButton
              albumId={albumId}
              aria-live="polite"
              variant="pageTitle"
            />
          )
        }
      >
        <Caption>
          {isFresh
            ? 'Listening fresh'
            : joinDetails(
                describeRatedCount(album),
                album.isOverridden && describeOverride(album),
              )}
        </Caption>
      </AlbumHeading>
    </View>
  );
}

/** Params: `{ albumId }`. */
export function RateTracksScreen({ navigation, route }) {
  const { albumId } = route.params;
  const trackIds = useSelector(state => selectAlbum(state, albumId)?.trackIds);
  useStopPreviewOnUnmount();
  return (
    <DetailScreen
      toolbar={
        <Button
          variant="plain"
          label="Done"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      }
    >
      <ScoreHeading albumId={albumId} />
      <ShortPageList
        data={trackIds}
        keyExtractor={String}
        minHeaderHeight={MIN_HEADER_HEIGHT}
        minItemHeight={TRACK_RATING_ROW_HEIGHT}
        renderItem={renderTrack}
      />
    </DetailScreen>
  );
}
