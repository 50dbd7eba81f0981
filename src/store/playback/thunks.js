export const playAlbum = () => async () => {};

export const playPlaylist = () => async () => {};
