// Disc and track numbers that depend on the other files of an album.
import { DISC_MULTIPLIER } from '../tags/numbers';

const HIGH_TRACK_NUMBER = 900;

/** Where numbers approach 1000, the tag 1001 is track 1,001 and not track 1 of disc 1. */
export function decodeHighNumbers(files) {
  if (
    files.some(
      file => file.number > HIGH_TRACK_NUMBER && file.numberTagDisc === 0,
    )
  ) {
    files
      .filter(file => file.numberTagDisc > 0)
      .forEach(file => {
        file.number += file.numberTagDisc * DISC_MULTIPLIER;
        file.numberedZero = false;
        file.disc = file.tags.disc;
      });
  }
  return files;
}

/** Moves each file with neither a disc nor a number to the last disc of `sortedFiles`. */
export function moveUnnumberedFilesLast(sortedFiles) {
  const { disc } = sortedFiles[sortedFiles.length - 1];
  if (disc > 1) {
    sortedFiles
      .filter(
        file => !(file.number > 0 || file.numberedZero || file.tags.hasDisc),
      )
      .forEach(file => {
        file.disc = disc;
      });
  }
}
