import { useSelector } from 'react-redux';
import { AlbumRow } from '../../components/library/MediaRows';
import { Caption } from '../../components/ui/Text';
import { selectCreditedTitles } from '../../store/library/artistSelectors';

/** Another artist's album, with the titles of the tracks that credit `artistId`. */
export function AppearanceRow({ albumId, artistId }) {
  const titles = useSelector(state =>
    selectCreditedTitles(state, albumId, artistId).join(', '),
  );
  return (
    <AlbumRow albumId={albumId} trailing={null}>
      <Caption color="textPrimary" numberOfLines={2}>
        {titles}
      </Caption>
    </AlbumRow>
  );
}
