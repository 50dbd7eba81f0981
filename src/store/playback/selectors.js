export const selectCurrentTrackId = () => null;

export const selectIsPlayerOpen = () => false;
