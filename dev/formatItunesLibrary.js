// iTunes writes decimal character references: `&#38;`, not `&amp;`.
const escapeXml = text =>
  text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

function formatValue(value) {
  if (value instanceof Date) {
    return `<date>${value.toISOString().replace(/\.\d+/, '')}</date>`;
  }
  if (typeof value === 'boolean') {
    return `<${value}/>`;
  }
  return typeof value === 'number'
    ? `<integer>${value}</integer>`
    : `<string>${escapeXml(value)}</string>`;
}

function formatTrack(track, trackId) {
  const fields = Object.entries({ 'Track ID': trackId, ...track })
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `\t\t\t<key>${key}</key>${formatValue(value)}\n`);
  return `\t\t<key>${trackId}</key>\n\t\t<dict>\n${fields.join('')}\t\t</dict>\n`;
}

/** Returns the iTunes fields for the tags of a source record. */
export const createItunesTrack = record => ({
  Name: record.title,
  Artist: record.artist,
  'Album Artist': record.albumArtist,
  Album: record.album,
  'Total Time': Math.round(record.duration * 1000),
  'Disc Number': record.discNumber,
  'Track Number': record.trackNumber,
  Year: record.year,
});

/** Returns the text of a Library.xml. Each of `tracks` maps plist keys to values. */
export const formatItunesLibrary =
  tracks => `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple Computer//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
\t<key>Major Version</key><integer>1</integer>
\t<key>Tracks</key>
\t<dict>
${tracks.map(formatTrack).join('')}\t</dict>
\t<key>Playlists</key>
\t<array>
\t\t<dict>
\t\t\t<key>Name</key><string>Library</string>
\t\t\t<key>Playlist Items</key>
\t\t\t<array><dict><key>Track ID</key><integer>0</integer></dict></array>
\t\t</dict>
\t</array>
</dict>
</plist>
`;
