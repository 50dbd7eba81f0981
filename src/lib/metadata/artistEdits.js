import { getArtistName, resolveArtist } from '../library/overrides';
import { getRows } from '../tables/table';
import { parseChanges, writeOverride } from './fields';
import { findArtists } from './lookup';

/** Returns the text of an artist's field, now and originally, and the artists joined to it. */
export function describeArtist(tables, artistId) {
  const artist = resolveArtist(tables, artistId);
  const joinedArtists = getRows(
    tables.artists,
    row =>
      row.joinedArtistId !== null && resolveArtist(tables, row.id) === artist,
  ).map(row => ({ id: row.id, name: getArtistName(row) }));
  return {
    values: { artist: getArtistName(artist) },
    originals: { artist: artist.name },
    joinedArtists,
    isEdited: artist.overrideName !== null || joinedArtists.length > 0,
  };
}

/**
 * Renames an artist and returns null. If another artist has that name, it writes
 * nothing and returns `{ targetId }`, until `decision` repeats that id.
 */
export function applyArtistEdit(transaction, { artistId, texts, decision }) {
  const { tables } = transaction;
  const artist = resolveArtist(tables, artistId);
  const { artist: name = getArtistName(artist) } = parseChanges(
    texts,
    describeArtist(tables, artistId),
  );
  const target = findArtists(tables, name).find(({ id }) => id !== artist.id);
  if (target === undefined) {
    writeOverride(
      transaction,
      'artists',
      artist.id,
      'overrideName',
      name,
      artist.name,
    );
  } else if (decision?.targetId === target.id) {
    // Neither row is joined, so no cycle can form.
    transaction.updateRow('artists', artist.id, { joinedArtistId: target.id });
  } else {
    return { targetId: target.id };
  }
  return null;
}

export function clearArtistJoin(transaction, artistId) {
  transaction.updateRow('artists', artistId, { joinedArtistId: null });
}

export function clearArtistEdits(transaction, artistId) {
  const { tables } = transaction;
  const artist = resolveArtist(tables, artistId);
  describeArtist(tables, artistId).joinedArtists.forEach(({ id }) =>
    clearArtistJoin(transaction, id),
  );
  transaction.updateRow('artists', artist.id, { overrideName: null });
}
