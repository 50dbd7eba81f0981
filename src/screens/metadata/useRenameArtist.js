import { useRequestUnlock } from '../../components/lock/useRequestUnlock';
import { useOverlay } from '../../hooks/useOverlay';
import { RenameArtistSheet } from './RenameArtistSheet';

/** Returns a function that asks for the PIN if needed, and opens the rename sheet. */
export function useRenameArtist(artistId) {
  const { openSheet } = useOverlay();
  const requestUnlock = useRequestUnlock();
  return async () => {
    if (await requestUnlock()) {
      openSheet(RenameArtistSheet, { artistId });
    }
  };
}
