import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumTrackList } from '../components/library/AlbumTrackList';
import { FreshListenNotice } from '../components/library/FreshListenNotice';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { LIST_ROW_MIN_HEIGHT } from '../components/ui/ListRow';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Section } from '../components/ui/Section';
import { Spinner } from '../components/ui/Spinner';
import { Caption } from '../components/ui/Text';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../store/library/entitySelectors';
import { selectIsFreshListen } from '../store/ratings/listenSelectors';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { sizes } from '../theme/tokens';
import { LiveScore } from './scoring/LiveScore';
import { OverrideSection } from './scoring/OverrideSection';
import { ScoreFormula, TrackWeightRow } from './scoring/TrackWeights';
import { useScoringConfig } from './scoring/useScoringConfig';
import { WeightsSection } from './scoring/WeightsSection';

const MIN_HEADER_HEIGHT = 360;

function AlbumScoring({ album, tracks, config, children }) {
  const [expandedTrackId, setExpandedTrackId] = useState(null);
  return (
    <AlbumTrackList
      tracks={tracks}
      minHeaderHeight={MIN_HEADER_HEIGHT}
      minItemHeight={LIST_ROW_MIN_HEIGHT}
      renderTrack={track => (
        <TrackWeightRow
          track={track}
          config={config}
          isExpanded={track.id === expandedTrackId}
          onExpand={setExpandedTrackId}
        />
      )}
      ListHeaderComponent={
        <>
          <PageTitle title="Scoring" />
          <OverrideSection album={album} />
          <Section title="Tracks">
            <Caption style={styles.hint}>
              Each rating is multiplied by its weight. Tap a track to change its
              kind or exclude it.
            </Caption>
          </Section>
        </>
      }
      ListFooterComponent={
        <>
          <ScoreFormula tracks={tracks} config={config} />
          {children}
        </>
      }
    />
  );
}

function GlobalScoring({ children }) {
  return (
    <PageScrollView>
      <PageTitle
        title="Scoring"
        description="An album’s score is the weighted average of its rated tracks. To mark interludes, exclude tracks or override a score, open Scoring on that album."
      />
      {children}
    </PageScrollView>
  );
}

export function ScoringScreen({ route }) {
  const albumId = route.params?.albumId;
  const album = useSelector(state => selectAlbum(state, albumId));
  const tracks = useSelector(state => selectAlbumTracks(state, albumId));
  const isFresh = useSelector(state => selectIsFreshListen(state, albumId));
  const isHydrated = useSelector(selectIsHydrated);
  const { config, progress, saveValue, previewValue } = useScoringConfig();
  if (!isHydrated) {
    return (
      <DetailScreen>
        <Spinner />
      </DetailScreen>
    );
  }
  if (isFresh) {
    return (
      <DetailScreen>
        <FreshListenNotice
          albumId={album.id}
          detail={`Your scoring of ${album.title} comes back when the album ends.`}
        />
      </DetailScreen>
    );
  }

  const Page = album === null ? GlobalScoring : AlbumScoring;
  return (
    <DetailScreen
      title={album === null && 'Scoring'}
      toolbar={
        album && <LiveScore album={album} tracks={tracks} config={config} />
      }
    >
      <View style={styles.progress}>
        {progress !== null && (
          <ProgressBar label="Updating scores" progress={progress} />
        )}
      </View>
      <Page album={album} tracks={tracks} config={config}>
        <WeightsSection
          config={config}
          onChange={saveValue}
          onPreview={previewValue}
        />
      </Page>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: 6 },
  progress: { height: 3, marginHorizontal: sizes.gutter },
});
