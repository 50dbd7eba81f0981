import { memoizeByValue } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { splitDiscLabel } from '../tags/discLabels';
import {
  cleanText,
  normalizeArtistName,
  removeFeaturedArtists,
  UNKNOWN_ALBUM,
  UNKNOWN_ARTIST_KEY,
  UNKNOWN_TITLE,
} from '../tags/names';
import {
  isFileNumberedZero,
  parseDiscNumber,
  parseDuration,
  parseFileNameDisc,
  parseFileNamePosition,
  parseTrackNumber,
  parseYear,
} from '../tags/numbers';
import { foldText } from '../text';
import {
  getBaseName,
  getDirectory,
  getFileStem,
  isSharedDirectory,
  splitDiscDirectory,
} from './paths';

const MAX_TIME = Date.UTC(3000, 0);

export const createCredit = name => ({ name, key: foldText(name) });

function parseArtistTag(value) {
  const name = normalizeArtistName(value);
  return {
    fullCredit: createCredit(name),
    leadCredit: createCredit(removeFeaturedArtists(name)),
  };
}

function parseAlbumTag(value, directory) {
  const text = cleanText(value);
  // MediaStore reports the directory name for a file without an album tag.
  const isAbsent =
    text === '' ||
    (directory !== null &&
      isSharedDirectory(directory) &&
      text === getBaseName(directory));
  const label = splitDiscLabel(isAbsent ? UNKNOWN_ALBUM : text);
  return { title: label.text || text, disc: label.text ? label.disc : 0 };
}

/** Whether two records agree in the raw tags that the tracks of an album usually share. */
export const hasSameSharedTags = (left, right) =>
  left.album === right.album &&
  left.artist === right.artist &&
  left.albumArtist === right.albumArtist &&
  left.discNumber === right.discNumber &&
  left.year === right.year &&
  left.compilation === right.compilation &&
  left.genre === right.genre &&
  left.inExcludedDirectory === right.inExcludedDirectory;

function parseSharedTags(record, directory, parseArtist) {
  const artist = parseArtist(record.artist);
  const albumArtist = parseArtist(record.albumArtist).leadCredit;
  const album = parseAlbumTag(record.album, directory);
  const location = directory === null ? null : splitDiscDirectory(directory);
  // Separately ripped discs are often all tagged as disc 1.
  const discs = [
    parseDiscNumber(record.discNumber),
    album.disc,
    location?.disc,
  ];
  return {
    artist: artist.fullCredit,
    leadArtist: artist.leadCredit,
    albumArtist: albumArtist.key === UNKNOWN_ARTIST_KEY ? null : albumArtist,
    albumTitle: album.title,
    albumTitleKey: foldText(album.title),
    albumDirectory: location?.albumDirectory ?? null,
    disc: discs.find(disc => disc > 1) ?? 1,
    hasDisc: discs.some(disc => disc > 0),
    year: parseYear(record.year),
    isCompilation: [true, 1, '1', 'true'].includes(record.compilation),
    genre: getString(record.genre),
    inExcludedDirectory: record.inExcludedDirectory === true,
  };
}

// Each vinyl side is a disc, so that no position depends on which other files exist.
function getDisc(tags, { disc, side }) {
  if (side > 0) {
    return side > 2 ? side : (tags.disc - 1) * 2 + side;
  }
  return tags.disc > 1 ? tags.disc : disc || 1;
}

/** Takes from the file name what the track number tag lacks. */
function completePosition(position, path) {
  if (path === null || position.side > 0) {
    return position;
  }
  if (position.number === 0) {
    const namedPosition = parseFileNamePosition(getFileStem(path));
    return { ...namedPosition, disc: position.disc || namedPosition.disc };
  }
  const disc =
    position.disc > 1
      ? 0
      : parseFileNameDisc(getBaseName(path), position.number);
  return disc > 1 ? { ...position, disc } : position;
}

// Beside a disc tag, 2000 is MediaStore's value for a track of disc 2 without a number.
const isNumberedZero = (position, path, tags) =>
  (position.disc > 0 && !tags.hasDisc) ||
  (path !== null && isFileNumberedZero(getFileStem(path)));

const parseTime = value =>
  typeof value === 'number' && value > 0 && value < MAX_TIME
    ? Math.round(value)
    : null;

function createFile(record, sourceId, path, tags) {
  const taggedPosition = parseTrackNumber(record.trackNumber);
  const position = completePosition(taggedPosition, path);
  const durationSec = parseDuration(record.duration);
  return {
    sourceId,
    path,
    title:
      cleanText(record.title) ||
      cleanText(path && getFileStem(path)) ||
      UNKNOWN_TITLE,
    disc: getDisc(tags, position),
    number: position.number,
    numberedZero: position.number === 0 && isNumberedZero(position, path, tags),
    numberTagDisc: taggedPosition.disc,
    durationSec,
    durationMs: durationSec && Math.round(record.duration * 1000),
    artworkUri: getString(record.artworkUri),
    addedAt: parseTime(record.dateAdded),
    tags,
    // Grouping assigns the remaining fields.
    albumArtist: tags.albumArtist ?? tags.leadArtist,
    artist: null,
    album: null,
  };
}

const getString = value =>
  typeof value === 'string' && value !== '' ? value : null;

const parseSourceId = value =>
  getString(value) ?? (Number.isFinite(value) ? String(value) : null);

/**
 * A task that returns one file, a record with clean values, for each distinct
 * `sourceId`. A record without an id of its own cannot be played and is dropped.
 */
export function* normalizeRecords(records) {
  const parseArtist = memoizeByValue(parseArtistTag);
  const indexesBySourceId = new Map();
  const files = [];
  let previousRecord = {};
  let previousDirectory;
  let tags;

  yield* forEachInBatches(records, record => {
    const sourceId = parseSourceId(record?.sourceId);
    if (sourceId === null) {
      return;
    }
    const path = getString(record.path);
    const directory = path && getDirectory(path);
    if (
      directory !== previousDirectory ||
      !hasSameSharedTags(record, previousRecord)
    ) {
      tags = parseSharedTags(record, directory, parseArtist);
      previousRecord = record;
      previousDirectory = directory;
    }
    const file = createFile(record, sourceId, path, tags);
    const index = indexesBySourceId.get(sourceId);
    if (index === undefined) {
      indexesBySourceId.set(sourceId, files.length);
      files.push(file);
    } else if (JSON.stringify(file) < JSON.stringify(files[index])) {
      // Which duplicate stays must not depend on record order.
      files[index] = file;
    }
  });
  return files;
}
