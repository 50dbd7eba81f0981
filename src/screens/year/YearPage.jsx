import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { PinGate } from '../../components/lock/PinGate';
import { DetailScreen } from '../../components/nav/Screen';
import { ShareImageButton } from '../../components/share/ShareImageButton';
import { Spinner } from '../../components/ui/Spinner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRunAction } from '../../hooks/useRunAction';
import { loadYear } from '../../store/history/thunks';
import { selectIsLocked } from '../../store/lock/lockSlice';

/** Loads the year again after each change of the tables, and shows the last result meanwhile. */
function YearContent({
  year,
  getImage,
  children: renderSummary,
  ...screenProps
}) {
  const runAction = useRunAction();
  const currentTime = useCurrentTime('day');
  const tables = useSelector(state => state.tables);
  const [summary, setSummary] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    runAction(loadYear({ year, currentTime })).then(({ isSuccess, result }) => {
      if (isCurrent && isSuccess) {
        setSummary(result);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [currentTime, runAction, tables, year]);

  const isReady = summary !== null && summary.year === (year ?? summary.year);
  const image = isReady ? getImage?.(summary) : undefined;
  return (
    <DetailScreen
      {...screenProps}
      toolbar={
        image?.items.length > 0 && (
          <ShareImageButton
            heading={image.heading}
            selectAlbums={() => image.items.map(item => item.album)}
            isNumbered={image.isNumbered}
            isPast
          />
        )
      }
    >
      {isReady ? renderSummary(summary) : <Spinner />}
    </DetailScreen>
  );
}

/**
 * A `DetailScreen` behind the PIN. `children` is a function of the result of `loadYear`.
 * So is `getImage`, which returns the `{ heading, items, isNumbered }` to share.
 */
export function YearPage(pageProps) {
  return useSelector(selectIsLocked) ? (
    <DetailScreen>
      <PinGate />
    </DetailScreen>
  ) : (
    <YearContent {...pageProps} />
  );
}
