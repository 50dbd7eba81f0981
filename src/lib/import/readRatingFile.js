import { UserError } from '../errors';
import { parseTextFile } from '../files/parseTextFile';
import { EncodingError, observeBlocks } from '../files/readFile';
import { ENCODING_MESSAGE } from './csvRatings';
import { parseRatingFile } from './parseRatingFile';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

function assertNotZip(bytes, endOffset) {
  const isFirstBlock = endOffset === bytes.length;
  if (
    isFirstBlock &&
    ZIP_SIGNATURE.every((byte, index) => byte === bytes[index])
  ) {
    throw new UserError(
      'This is an Excel, Numbers or ZIP file. Save the sheet as “CSV UTF-8” and choose that.',
    );
  }
}

/** Resolves to the result of `parseRatingFile` for a file of the `fileSystem` service. */
export const readRatingFile = (file, onProgress) =>
  parseTextFile(
    observeBlocks(file, assertNotZip),
    parseRatingFile,
    onProgress,
  ).catch(cause => {
    throw cause instanceof EncodingError
      ? new UserError(ENCODING_MESSAGE, { cause })
      : cause;
  });
