import { groupItems } from '../../utils/collections';
import {
  getTrackDisc,
  getTrackNumber,
  getTrackTitle,
} from '../library/overrides';
import { hasDistantDuration } from '../tags/durations';
import { createMatchKey, isGenericTitleKey } from '../tags/names';
import { areSimilarTitles } from '../tags/titles';

export const getTitleKey = track => createMatchKey(getTrackTitle(track));

export const formatNumberAsTitle = number => `Track ${number}`;

/** Whether the track was imported with a number and no title. */
export const hasNumberAsTitle = track =>
  getTrackTitle(track) === formatNumberAsTitle(getTrackNumber(track));

const hasSamePosition = (track, file) =>
  getTrackNumber(track) > 0 &&
  getTrackNumber(track) === getTrackNumber(file) &&
  getTrackDisc(track) === getTrackDisc(file);

/**
 * Returns `{ track, file }` for each of the typed `tracks` that is certainly one of
 * `files`, which are all the files or playable tracks of the same album.
 */
export function pairManualTracks(tracks, files) {
  const tracksByTitle = groupItems(tracks, getTitleKey);
  const filesByTitle = groupItems(files, getTitleKey);

  function findFiles(track) {
    const titleKey = getTitleKey(track);
    const namesakes = filesByTitle.get(titleKey);
    if (namesakes === undefined) {
      return files.filter(
        file =>
          hasSamePosition(track, file) &&
          !tracksByTitle.has(getTitleKey(file)) &&
          (hasNumberAsTitle(track) ||
            areSimilarTitles(titleKey, getTitleKey(file))),
      );
    }
    const isTitleUnique =
      namesakes.length + tracksByTitle.get(titleKey).length === 2 &&
      !isGenericTitleKey(titleKey) &&
      // While an album is being copied, a second "Allegro" may be still to come.
      Math.max(files.length, tracks.length) >= getTrackNumber(track);
    return namesakes.filter(
      file => isTitleUnique || hasSamePosition(track, file),
    );
  }

  const pairs = tracks.flatMap(track => {
    const [file, otherFile] = findFiles(track);
    return file && !otherFile && !hasDistantDuration(track, file)
      ? { track, file }
      : [];
  });
  const pairsByFile = groupItems(pairs, pair => pair.file);
  return pairs.filter(({ file }) => pairsByFile.get(file).length === 1);
}
