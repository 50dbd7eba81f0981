import { IconButton } from '../ui/Button';
import { useShareImage } from './useShareImage';

/** Takes the options of `useShareImage` as props. */
export function ShareImageButton(options) {
  const shareImage = useShareImage();
  return (
    <IconButton
      icon="upload"
      label="Share as image"
      size={20}
      onPress={() => shareImage(options)}
    />
  );
}
