export const scanLibrary = () => async () => {};
