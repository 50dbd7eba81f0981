import { createSlice, original } from '@reduxjs/toolkit';
import { getRow } from '../../lib/tables/table';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';

// An undone link restores its deleted tracks, whose entries are then dropped.
const addTrackMerges = (mergedTrackIds, replacedTrackIds, tracks) =>
  Object.fromEntries(
    [...Object.entries(mergedTrackIds), ...replacedTrackIds].filter(
      ([trackId]) => getRow(tracks, Number(trackId)) === null,
    ),
  );

const resolveTrackId = (mergedTrackIds, trackId) =>
  trackId in mergedTrackIds
    ? resolveTrackId(mergedTrackIds, mergedTrackIds[trackId])
    : trackId;

export const scanSlice = createSlice({
  name: 'scan',
  initialState: {
    progress: null,
    errorMessage: null,
    // By the id of each track that a scan or link has deleted since launch, its replacement's.
    mergedTrackIds: {},
    persisted: {
      permissionStatus: 'unknown',
      skippedCount: 0,
      areSourceIdsUntrusted: false,
      cache: null,
    },
  },
  reducers: {
    permissionChecked(state, { payload: status }) {
      const previousStatus = state.persisted.permissionStatus;
      // Android reports 'undetermined' after a refusal.
      if (status !== 'undetermined' || previousStatus !== 'denied') {
        state.persisted.permissionStatus = status;
      }
      if (status === 'granted' && previousStatus !== 'granted') {
        state.progress ??= 0;
      }
    },
    scanStarted(state) {
      state.progress =
        state.persisted.permissionStatus === 'granted' ? 0 : null;
      state.errorMessage = null;
    },
    scanProgressed(state, { payload: progress }) {
      state.progress = progress;
    },
    scanFinished(state, { payload: persistedChanges }) {
      state.progress = null;
      Object.assign(state.persisted, persistedChanges);
    },
    scanFailed(state, { payload: errorMessage }) {
      state.progress = null;
      state.errorMessage = errorMessage;
    },
    scanCanceled(state) {
      state.progress = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload }) => {
        const { cause, result, tables } = payload;
        if (result?.replacedTrackIds?.size > 0) {
          state.mergedTrackIds = addTrackMerges(
            original(state).mergedTrackIds,
            result.replacedTrackIds,
            tables.tracks,
          );
        }
        if (cause === WriteCause.SCAN) {
          Object.assign(state.persisted, result.persistedChanges);
        } else if (cause === WriteCause.LINK_FILES) {
          state.persisted.cache = null;
        }
      })
      .addCase(tablesReplaced, state => {
        state.mergedTrackIds = {};
        state.persisted.cache = null;
        state.persisted.areSourceIdsUntrusted = true;
      }),
  selectors: {
    /** 'unknown' before the first check, then 'undetermined', 'denied' or 'granted'. */
    selectPermissionStatus: state => state.persisted.permissionStatus,
    /** A fraction in [0, 1], or null when no scan is running. */
    selectScanProgress: state => state.progress,
    selectScanError: state => state.errorMessage,
    /** The number of items in the last scan that cannot be played. */
    selectSkippedCount: state => state.persisted.skippedCount,
    /** True from a restore until the next scan: a `sourceId` may name another song. */
    selectAreSourceIdsUntrusted: state => state.persisted.areSourceIdsUntrusted,
    selectScanCache: state => state.persisted.cache,
    /** The id of the track that `trackId` was merged into, or else `trackId`. */
    selectMergedTrackId: (state, trackId) =>
      resolveTrackId(state.mergedTrackIds, trackId),
  },
});

export const {
  permissionChecked,
  scanStarted,
  scanProgressed,
  scanFinished,
  scanFailed,
  scanCanceled,
} = scanSlice.actions;

export const {
  selectPermissionStatus,
  selectScanProgress,
  selectScanError,
  selectSkippedCount,
  selectAreSourceIdsUntrusted,
  selectScanCache,
  selectMergedTrackId,
} = scanSlice.selectors;
