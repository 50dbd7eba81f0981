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

const createDamageError = (lineNumber, cause) =>
  new UserError(
    `The file is damaged at line ${formatInteger(lineNumber)}. Export it again.`,
    { cause },
  );

const countLineBreaks = text => text.match(/\n/g)?.length ?? 0;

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

/** A chunk ends with a tag, so that the parser counts lines from the next one's start. */
function* readChunk(input) {
  yield;
  yield* input.fill(2 * CHUNK_LENGTH);
  const { text, index } = input;
  input.index = text.indexOf('>', index + CHUNK_LENGTH) + 1 || text.length;
  return text.slice(index, input.index);
}

/**
 * A task that calls `visitTrack` with a Map of the text of each track's fields in a
 * Library.xml. It reads `input` to its end, and throws a UserError for any damage.
 */
export function* readItunesTracks(input, visitTrack) {
  const { parser, getElementCount } = createTrackParser(visitTrack);
  let chunk = '';
  let lineNumber = 1;
  const rejectDamage = (cause, getContext) => {
    throw chunk === ''
      ? createTruncationError(cause)
      : createDamageError(lineNumber + getContext().line, cause);
  };
  parser.on('error', rejectDamage);
  parser.on('warn', rejectDamage);

  let bufferedLineNumbers = [];
  while ((chunk = yield* readChunk(input)) !== '') {
    // The parser would read a zeroed block as text, which can fuse two tracks.
    if (chunk.includes('\0')) {
      throw createDamageError(
        lineNumber + countLineBreaks(chunk.split('\0', 1)[0]),
      );
    }
    const elementCount = getElementCount();
    parser.write(chunk);
    bufferedLineNumbers =
      getElementCount() > elementCount
        ? []
        : [...bufferedLineNumbers, lineNumber];
    if (bufferedLineNumbers.length > MAX_BUFFERED_CHUNK_COUNT) {
      throw createDamageError(bufferedLineNumbers[0]);
    }
    lineNumber += countLineBreaks(chunk);
  }
  parser.end();
  if (getElementCount() === 0) {
    throw createTruncationError();
  }
}
