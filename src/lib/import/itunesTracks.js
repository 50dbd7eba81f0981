import { decodeXML } from 'entities/decode';
import { Parser } from 'saxen';
import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';

const CHUNK_LENGTH = 8192;

// The parser reads an unclosed comment or CDATA section again with every chunk.
const MAX_BUFFERED_CHUNK_COUNT = 32;

// Element depths in plist > dict > Tracks dict > track dict > field.
const SECTION_DEPTH = 3;
const TRACK_DEPTH = 4;
const FIELD_DEPTH = 5;

const createWrongFormatError = () =>
  new UserError(
    'This isn’t an iTunes or Apple Music library. In Music, choose File › Library › Export Library.',
  );

const createTruncationError = cause =>
  new UserError('The file is incomplete: it ends too early. Export it again.', {
    cause,
  });

function createDamageError(text, index, lineOffset = 0, cause) {
  const lineNumber = text.slice(0, index).split('\n').length + lineOffset;
  return new UserError(
    `The file is damaged at line ${formatInteger(lineNumber)}. Export it again.`,
    { cause },
  );
}

function createTrackParser(visitTrack) {
  const parser = new Parser();
  let elementCount = 0;
  let depth = 0;
  let content = '';
  let sectionKey = null;
  let fieldKey = null;
  let fields = new Map();
  let hasTracksSection = false;

  parser.on('text', value => {
    content += value.includes('&') ? decodeXML(value) : value;
  });
  parser.on('cdata', value => {
    content += value;
  });
  parser.on('openTag', name => {
    if (depth === 0 && name !== 'plist') {
      throw createWrongFormatError();
    }
    elementCount += 1;
    depth += 1;
    content = '';
  });
  parser.on('closeTag', name => {
    if (depth === SECTION_DEPTH && name === 'key') {
      sectionKey = content.trim();
      hasTracksSection ||= sectionKey === 'Tracks';
    } else if (depth === FIELD_DEPTH && sectionKey === 'Tracks') {
      if (name === 'key') {
        fieldKey = content.trim();
      } else {
        fields.set(fieldKey, name === 'true' || content.trim());
      }
    } else if (depth === TRACK_DEPTH && fields.size > 0) {
      visitTrack(fields);
      fields = new Map();
    } else if (depth === 1 && !hasTracksSection) {
      throw createWrongFormatError();
    }
    depth -= 1;
    content = '';
  });
  return { parser, getElementCount: () => elementCount };
}

/**
 * A task that calls `visitTrack` with a Map of the text of each track's fields in a
 * Library.xml. It reads `text` to its end, and throws a UserError for any damage.
 */
export function* readItunesTracks(text, visitTrack) {
  const { parser, getElementCount } = createTrackParser(visitTrack);
  let startIndex = 0;
  const rejectDamage = (cause, getContext) => {
    throw startIndex < text.length
      ? createDamageError(text, startIndex, getContext().line, cause)
      : createTruncationError(cause);
  };
  parser.on('error', rejectDamage);
  parser.on('warn', rejectDamage);

  let bufferedIndexes = [];
  while (startIndex < text.length) {
    yield startIndex / text.length;
    // A chunk ends with a tag, so that the parser counts lines from the next one's start.
    const endIndex =
      text.indexOf('>', startIndex + CHUNK_LENGTH) + 1 || text.length;
    const chunk = text.slice(startIndex, endIndex);
    // The parser would read a zeroed block as text, which can fuse two tracks.
    if (chunk.includes('\0')) {
      throw createDamageError(text, startIndex + chunk.indexOf('\0'));
    }
    const elementCount = getElementCount();
    parser.write(chunk);
    bufferedIndexes =
      getElementCount() > elementCount ? [] : [...bufferedIndexes, startIndex];
    if (bufferedIndexes.length > MAX_BUFFERED_CHUNK_COUNT) {
      throw createDamageError(text, bufferedIndexes[0]);
    }
    startIndex = endIndex;
  }
  parser.end();
  if (getElementCount() === 0) {
    throw createTruncationError();
  }
}
