import { Share } from 'react-native';
import RNFS from 'react-native-fs';
import FileShare from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import {
  deletePath,
  formatFileUri,
  getExportDirectoryPath,
  parseFileUri,
} from './fileSystem/paths';

/**
 * Resolves to the path of a PNG of `view`. The file stays until the next capture,
 * because an Android app reads it after the share sheet has closed.
 */
async function captureImage(view) {
  const capturePath = parseFileUri(
    await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      // iOS's default method can return a blank image of a view larger than the screen.
      useRenderInContext: true,
    }),
  );
  const directoryPath = `${getExportDirectoryPath()}/images`;
  // Receiving apps cache images by URI, so each has a new name.
  const path = `${directoryPath}/Verso-${Date.now()}.png`;
  try {
    await deletePath(directoryPath);
    await RNFS.mkdir(directoryPath);
    // Android may capture to the external cache, which FileShare's provider does not serve.
    await RNFS.moveFile(capturePath, path);
  } finally {
    await deletePath(capturePath);
  }
  return path;
}

export function createSharing() {
  return {
    async shareText({ title, text }) {
      // Android reads a mail's subject from `title`, and iOS from `subject`.
      await Share.share({ title, message: text }, { subject: title });
    },

    async shareImage({ title, view }) {
      await FileShare.open({
        subject: title,
        url: formatFileUri(await captureImage(view)),
        type: 'image/png',
        failOnCancel: false,
      });
    },
  };
}
