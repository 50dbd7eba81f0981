export const MIN_ARTIST_COUNT = 2;
export const MAX_ARTIST_COUNT = 4;
