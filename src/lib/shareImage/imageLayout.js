// An image is laid out in units, of which `IMAGE_WIDTH` span its width.
export const IMAGE_WIDTH = 1080;
export const IMAGE_PADDING = 54;
export const CONTENT_WIDTH = IMAGE_WIDTH - 2 * IMAGE_PADDING;

/** A layout is this, or the side length of a grid. */
export const LIST_LAYOUT = 'list';
export const GRID_LAYOUTS = [3, 4, 5, 6, 7, 8, 9, 10];
export const MAX_ALBUM_COUNT = GRID_LAYOUTS.at(-1) ** 2;

const MAX_LIST_LENGTH = 20;
const MAX_HEADING_LENGTH = 80;

export const getCapacity = layout =>
  layout === LIST_LAYOUT ? MAX_LIST_LENGTH : layout ** 2;

/** The albums take the smallest square that holds them, or one row when there are few. */
export const getColumnCount = albumCount =>
  albumCount <= GRID_LAYOUTS[0] ? albumCount : Math.ceil(Math.sqrt(albumCount));

/** A dense grid needs more pixels for its captions. */
export const getPixelWidth = albumCount => (albumCount > 25 ? 2160 : 1440);

/** Returns the user-facing message for an over-long heading, or null. It may be empty. */
export const getHeadingError = heading =>
  heading.trim().length > MAX_HEADING_LENGTH
    ? `Use at most ${MAX_HEADING_LENGTH} characters.`
    : null;
