import { lruMemoize } from '@reduxjs/toolkit';
import { collectYears, summarizeYear } from '../../lib/year/summarizeYear';
import { runInSlices } from '../../utils/tasks';
import { assertUnlocked } from '../lock/guards';
import { waitForHydration } from '../storage/thunks';
import { selectHistoryReader } from './selectors';

const getYears = lruMemoize(reader => runInSlices(collectYears(reader.tables)));

// The year page and the lists that it opens share one summary.
const getSummary = lruMemoize((reader, year) =>
  runInSlices(summarizeYear(reader, year)),
);

const loadReader = currentTime => async (dispatch, getState) => {
  await dispatch(waitForHydration());
  assertUnlocked(getState());
  return selectHistoryReader(getState(), currentTime);
};

/** Resolves to the years that have data, latest first. */
export const loadYears = currentTime => async dispatch =>
  getYears(await dispatch(loadReader(currentTime)));

/**
 * Resolves to the result of `summarizeYear`, with the `years` that have data. `year`
 * defaults to the latest of those, or else to that of `currentTime`.
 */
export const loadYear =
  ({ year, currentTime }) =>
  async dispatch => {
    const reader = await dispatch(loadReader(currentTime));
    const years = await getYears(reader);
    const shownYear = year ?? years[0] ?? new Date(currentTime).getFullYear();
    return { ...(await getSummary(reader, shownYear)), years };
  };
