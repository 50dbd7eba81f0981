const requestUnlock = async () => true;

export const useRequestUnlock = () => requestUnlock;
