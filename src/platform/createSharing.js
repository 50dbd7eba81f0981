import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

// One name for every image, so that each replaces the last in the cache directory.
// Android appends the extension itself.
const IMAGE_FILE_NAME = Platform.OS === 'android' ? 'Verso' : 'Verso.png';

export function createSharing() {
  return {
    async shareText({ title, text }) {
      // Android reads a mail's subject from `title`, and iOS from `subject`.
      await Share.share({ title, message: text }, { subject: title });
    },

    async shareImage({ title, view }) {
      const dataUri = await captureRef(view, {
        format: 'png',
        // Android may write a 'tmpfile' to the external cache, which FileShare cannot serve.
        result: 'data-uri',
        // iOS's default method can return a blank image of a view larger than the screen.
        useRenderInContext: true,
      });
      await FileShare.open({
        subject: title,
        url: dataUri,
        filename: IMAGE_FILE_NAME,
        type: 'image/png',
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
  };
}
