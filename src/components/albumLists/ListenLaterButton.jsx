import { Platform } from 'react-native';
import { IconButton } from '../ui/Button';
import { useListenLater } from './useListMembership';

// React Native has no `aria-pressed`, and browsers allow no `aria-selected` on a button.
const STATE_PROP = Platform.select({
  web: 'aria-pressed',
  default: 'aria-selected',
});

export function ListenLaterButton({ albumId, style }) {
  const { isInList, toggleAlbum } = useListenLater(albumId);
  return (
    <IconButton
      {...{ [STATE_PROP]: isInList }}
      icon={isInList ? 'bookmarkFilled' : 'bookmark'}
      label="Listen later"
      onPress={toggleAlbum}
      style={style}
    />
  );
}
