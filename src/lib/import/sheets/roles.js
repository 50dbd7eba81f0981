// A role is what a column is read as. `roles` holds one for each column, or null.

export const COMMON_ROLE_LABELS = {
  artist: 'Artist',
  album: 'Album',
  title: 'Track',
  albumOrTitle: 'Album or track',
  rating: 'Rating',
  note: 'Note',
  date: 'Date',
  albumRating: 'Album score',
  albumNote: 'Album note',
  albumArtist: 'Album artist',
  year: 'Year',
  number: 'Track number',
  disc: 'Disc',
  duration: 'Seconds',
  noteDate: 'Note date',
  playCount: 'Play count',
  playDate: 'Last played',
};

export const ROLE_LABELS = {
  ...COMMON_ROLE_LABELS,
  fileId: 'File',
  artistPrefix: 'Start of artist',
  localizedPrefix: 'Start of other spelling',
  localizedArtist: 'Other spelling of artist',
  pressingFormat: 'Original or reissue',
  mediaKind: 'Music or not',
  location: 'Compilation or not',
};

const REPEATABLE_ROLES = ['note', 'albumNote', 'mediaKind'];

export const RATING_ROLES = ['rating', 'albumRating'];

const REQUIRED_ROLES = {
  'the artist': ['artist', 'albumArtist'],
  'the album or track': ['album', 'title', 'albumOrTitle'],
  'the rating or note': [...RATING_ROLES, 'note', 'albumNote', 'playCount'],
};

export const isRepeatableRole = role => REPEATABLE_ROLES.includes(role);

export const hasAnyRole = (roles, expectedRoles) =>
  expectedRoles.some(role => roles.includes(role));

/** The user-facing request for the first required role that `roles` lacks, or null. */
export function getMissingRoleMessage(roles) {
  const name = Object.keys(REQUIRED_ROLES).find(
    key => !hasAnyRole(roles, REQUIRED_ROLES[key]),
  );
  return name === undefined ? null : `Choose the column with ${name}.`;
}

/** Replaces 'albumOrTitle' where the other roles leave it one meaning. */
export function narrowRoles(roles) {
  function getTitleRole() {
    if (roles.includes('title')) {
      return roles.includes('album') ? null : 'album';
    }
    return hasAnyRole(roles, ['album', 'number']) ? 'title' : 'albumOrTitle';
  }
  return roles.map(role => (role === 'albumOrTitle' ? getTitleRole() : role));
}

/** Gives `newRole` to the column `columnIndex`, and takes it from any other. */
export const assignRole = (roles, columnIndex, newRole) =>
  narrowRoles(
    roles.map((role, index) => {
      if (index === columnIndex) {
        return newRole;
      }
      return role === newRole && !isRepeatableRole(role) ? null : role;
    }),
  );
