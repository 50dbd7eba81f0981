import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { PinGate } from '../../components/lock/PinGate';
import { DetailScreen } from '../../components/nav/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRunAction } from '../../hooks/useRunAction';
import { loadYear } from '../../store/history/thunks';
import { selectIsLocked } from '../../store/lock/lockSlice';

/** Loads the year again after each change of the tables, and shows the last result meanwhile. */
function YearContent({ year, children: renderSummary }) {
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
  return isReady ? renderSummary(summary) : <Spinner />;
}

/** A `DetailScreen` behind the PIN. `children` is a function of the result of `loadYear`. */
export function YearPage({ year, children, ...screenProps }) {
  const isLocked = useSelector(selectIsLocked);
  return (
    <DetailScreen {...screenProps}>
      {isLocked ? (
        <PinGate />
      ) : (
        <YearContent year={year}>{children}</YearContent>
      )}
    </DetailScreen>
  );
}
