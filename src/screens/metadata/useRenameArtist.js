export const useRenameArtist = () => () => {};
