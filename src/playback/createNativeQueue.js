import { isShallowEqual } from '../utils/collections';

const ARTWORK_PIXEL_SIZE = 512;

const MAX_PLAYED_ITEM_COUNT = 16;

const UNKNOWN_ITEM = { sourceId: null };

const hasSameSource = (left, right) =>
  left !== undefined && left.sourceId === right?.sourceId;

/**
 * Mirrors the track player's queue: the items already played, the active one and a
 * few upcoming ones for gapless playback. It only moves forward, so a higher
 * active index means that a track has finished.
 *
 * An item is `{ sourceId, title, artist, album, artworkUri, duration }`. Calls must
 * not overlap.
 */
export function createNativeQueue(trackPlayer, mediaLibrary) {
  const { default: player, platform, isAppActive } = trackPlayer;
  let items = [];
  let activeIndex = -1;

  async function createMetadata({
    title,
    artist,
    album,
    duration,
    artworkUri,
  }) {
    const artwork =
      artworkUri &&
      (await mediaLibrary
        .getArtworkUri(artworkUri, ARTWORK_PIXEL_SIZE)
        .catch(() => null));
    // A null artwork crashes iOS, and an empty one throws on Android.
    return { title, artist, album, duration, ...(artwork && { artwork }) };
  }

  async function createTrack(item) {
    const [url, metadata] = await Promise.all([
      mediaLibrary.getFileUri(item.sourceId),
      createMetadata(item),
    ]);
    return { url, ...metadata };
  }

  async function appendItem(item, track) {
    // The web build keeps a track whose load rejects, so the mirror is updated first.
    items.push(item);
    await player.add([track]);
  }

  async function removeUpcomingItems() {
    if (items.length > activeIndex + 1) {
      // Explicit indexes stay correct if the player advances during the call.
      const removedItems = items.splice(activeIndex + 1);
      await player.remove(
        removedItems.map((_item, offset) => items.length + offset),
      );
    }
  }

  // Android retains the artwork of every queued item.
  async function removePlayedItems() {
    if (platform === 'android' && activeIndex >= MAX_PLAYED_ITEM_COUNT) {
      const removedItems = items.splice(0, activeIndex);
      activeIndex = 0;
      await player.remove(removedItems.map((_item, index) => index));
    }
  }

  async function clearItems() {
    if (platform === 'ios' && !isAppActive()) {
      // A reset deactivates the audio session and the remote commands, which a
      // locked iPhone cannot reactivate.
      await removeUpcomingItems();
    } else if (items.length > 0) {
      items = [];
      activeIndex = -1;
      await player.reset();
    }
  }

  /** Reads the length and the active index, which a rejected call may or may not have changed. */
  async function resyncItems() {
    items = (await player.getQueue()).map(() => UNKNOWN_ITEM);
    activeIndex = (await player.getActiveTrackIndex()) ?? -1;
  }

  /** Makes `item` active, at its start. Rejects when its file is unavailable. */
  async function loadItem(item) {
    await removePlayedItems();
    if (!hasSameSource(item, items[activeIndex + 1])) {
      const track = await createTrack(item);
      await removeUpcomingItems();
      await appendItem(item, track);
    }
    activeIndex += 1;
    if (activeIndex > 0) {
      await player.skip(activeIndex);
    }
  }

  /** Updates metadata and upcoming items. `targetItems` starts with the active item. */
  async function updateItems(targetItems) {
    // The end of a last item could otherwise be reported with its index before the removal.
    if (items.length > activeIndex + 1) {
      await removePlayedItems();
    }
    // Android updates only the active item's metadata, so later ones are added again.
    const isStale = (item, offset) =>
      !hasSameSource(item, targetItems[offset]) ||
      (offset > 0 && !isShallowEqual(item, targetItems[offset]));
    if (items.slice(activeIndex).some(isStale)) {
      await removeUpcomingItems();
    }
    for (const [offset, item] of targetItems.entries()) {
      const index = activeIndex + offset;
      if (index === items.length) {
        // An unavailable file ends the native queue, and fails when it becomes active.
        const track = await createTrack(item).catch(() => null);
        if (track === null) {
          return;
        }
        await appendItem(item, track);
      } else if (!isShallowEqual(item, items[index])) {
        items[index] = item;
        await player.updateMetadataForTrack(index, await createMetadata(item));
      }
    }
  }

  return {
    clearItems,
    loadItem,
    resyncItems,
    updateItems,
    getActiveIndex: () => activeIndex,
    isActiveItem: item => hasSameSource(item, items[activeIndex]),
    /** Records that the player moved to the next item by itself. */
    advanceIndex() {
      activeIndex += 1;
    },
  };
}
