import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { ActionBar } from '../components/nav/ActionBar';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { Caption } from '../components/ui/Text';
import { useRunAction } from '../hooks/useRunAction';
import {
  getCapacity,
  getPixelWidth,
  GRID_LAYOUTS,
  LIST_LAYOUT,
} from '../lib/shareImage/imageLayout';
import { selectAlbum } from '../store/library/entitySelectors';
import { selectIsLocked } from '../store/lock/lockSlice';
import { shareImage } from '../store/rankings/thunks';
import { selectIsFreshListen } from '../store/ratings/listenSelectors';
import { formatCount } from '../utils/format';
import { AlbumCard } from './shareImage/AlbumCard';
import { CoverGrid } from './shareImage/CoverGrid';
import { CoverList } from './shareImage/CoverList';
import { ImageCanvas } from './shareImage/ImageCanvas';
import { ImageOptions } from './shareImage/ImageOptions';

const DEFAULT_OPTIONS = {
  layout: GRID_LAYOUTS[0],
  hasTitles: true,
  hasScores: true,
  isDark: true,
};

function FreshListenCaption({ albumId }) {
  const isFresh = useSelector(state => selectIsFreshListen(state, albumId));
  return (
    isFresh && (
      <Caption style={styles.caption}>
        You’re listening fresh, so your earlier ratings and score are left out.
      </Caption>
    )
  );
}

/** `useShareImage` builds the route's params. */
export function ShareImageScreen({ route: { params } }) {
  const runAction = useRunAction();
  const canvasRef = useRef(null);
  const [options, setOptions] = useState({
    ...DEFAULT_OPTIONS,
    heading: params.heading,
  });
  const [pendingCoverCount, setPendingCoverCount] = useState(0);
  const [isSharing, setIsSharing] = useState(false);
  // A chip responds at once, while a hundred cells render in the background.
  const renderedOptions = useDeferredValue(options);
  const allEntries = useSelector(
    state =>
      params.entries.filter(
        ({ albumId }) => selectAlbum(state, albumId) !== null,
      ),
    shallowEqual,
  );
  if (useSelector(selectIsLocked)) {
    return null;
  }

  const { heading, layout, hasTitles, hasScores, isDark } = renderedOptions;
  const entries = allEntries.slice(0, getCapacity(layout));
  const isCard = entries.length === 1 && !params.isPast;
  const Chart = layout === LIST_LAYOUT ? CoverList : CoverGrid;
  const Content = isCard ? AlbumCard : Chart;

  async function handleShare() {
    setIsSharing(true);
    await runAction(
      shareImage({ title: heading || 'Verso', view: canvasRef.current }),
    );
    setIsSharing(false);
  }

  return (
    <DetailScreen title="Share as image">
      <PageScrollView contentStyle={styles.page}>
        <PageTitle title="Share as image" />
        <ImageCanvas
          ref={canvasRef}
          heading={heading}
          scheme={isDark ? 'dark' : 'light'}
          pixelWidth={getPixelWidth(entries.length)}
          setPendingCoverCount={setPendingCoverCount}
        >
          {/* A new count changes the size of the covers, so each must load again. */}
          <Content
            key={entries.length}
            entries={entries}
            hasTitles={hasTitles}
            hasScores={hasScores}
          />
        </ImageCanvas>
        {isCard ? (
          <FreshListenCaption albumId={entries[0].albumId} />
        ) : (
          <Caption style={styles.caption}>
            {`${entries.length} of ${formatCount(params.albumCount, 'album')}`}
          </Caption>
        )}
      </PageScrollView>
      <ActionBar>
        <ImageOptions options={options} isCard={isCard} onChange={setOptions} />
        <Button
          variant="primary"
          icon="upload"
          label="Share"
          isBusy={
            isSharing || pendingCoverCount > 0 || options !== renderedOptions
          }
          onPress={handleShare}
        />
      </ActionBar>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: 12 },
  caption: { marginTop: 8, textAlign: 'center' },
});
