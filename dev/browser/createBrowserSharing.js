import { domToBlob } from 'modern-screenshot';

// Chromium computes the `display` of clamped text as flow-root, which draws no ellipsis.
function restoreLineClamp({ style }) {
  if (Number(style?.webkitLineClamp) > 0) {
    style.display = '-webkit-box';
  }
}

/** Implements the `sharing` service as downloads through `fileSystem`. */
export function createBrowserSharing(fileSystem) {
  return {
    async shareText({ title, text }) {
      await fileSystem.saveFile({
        name: `${title}.txt`,
        mimeType: 'text/plain',
        chunks: [text],
      });
    },

    async shareImage({ title, view }) {
      // Like a phone, this captures the untransformed view in device pixels.
      const blob = await domToBlob(view, {
        width: view.offsetWidth,
        height: view.offsetHeight,
        scale: window.devicePixelRatio,
        onCloneEachNode: restoreLineClamp,
      });
      await fileSystem.saveFile({
        name: `${title}.png`,
        mimeType: 'image/png',
        chunks: [blob],
      });
    },
  };
}
