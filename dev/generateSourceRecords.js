// CommonJS, because the dev server loads this module without a transform.
const { createIntegerGenerator } = require('./createIntegerGenerator');
const { getAudioUri, getRasterCoverUri } = require('./mediaUris');

const splitWords = text => text.trim().split(/\s+/);

const ADJECTIVES = splitWords(`
  Amber Ancient Bitter Blue Borrowed Bright Broken Burning Careless Crooked
  Distant Early Electric Empty Faded Foreign Gentle Golden Heavy Hidden Hollow
  Idle Iron Jagged Kindred Late Little Lonely Lucky Narrow Northern Open Pale
  Patient Quiet Restless Rising Secret Silver Slow Sudden Tender Tidal Uneven
  Velvet Violet Wandering Wild Yellow Young`);
const NOUNS = splitWords(`
  Anchor Arcade Atlas Avenue Balcony Beacon Bridge Canyon Carousel Cathedral
  Cinema Comet Compass Daylight Desert Echo Engine Evening Feather Ferry Fever
  Forest Garden Ghost Harvest Highway Horizon Island Jetty Journey Kingdom
  Ladder Letter Machine Meadow Mirror Monsoon Motel Needle Ocean Orbit Parade
  Postcard Quarry Radio River Satellite Season Shadow Signal Sparrow Station
  Summer Telegram Thunder Umbrella Valley Voyage Window Zephyr`);
const CONNECTORS = ['and the', 'of the', 'in the', 'for a', 'after the'];
const GIVEN_NAMES = splitWords(`
  Ada Anouk Bastien Björn Carmen Chloé Dara Émile Esther Farid Greta Hugo Inês
  Ivo Jonas Kaia Léon Lucía Milo Noor Odile Pavel Quinn Renée Søren Tomás Uma
  Vera Wren Ximena Yusuf Zadie`);
const FAMILY_NAMES = splitWords(`
  Alder Åkesson Brandt Castaño Dunmore Eklund Farrow Galván Holt Ibarra Jarvik
  Kovač Lindqvist Marchetti Núñez Okafor Pryce Quill Rousseau Sandoval Thorne
  Ulrich Voss Whitlock Yılmaz Zeller`);
const INTERNATIONAL_VOCABULARIES = [
  'Été Forêt Mémoire Rivière Étoile Fenêtre Lumière Marée Île Théâtre',
  'Corazón Mañana Canción Jardín Océano Sueño Río Otoño Pájaro Montaña',
  'Ветер Город Река Звезда Осень Дорога Море Утро Песня Окно',
  '夜空 海辺 花火 季節 記憶 東風 月光 旅人 水色 約束',
  '바다 새벽 기억 겨울 노을 골목 바람 편지 여행 별빛',
  'Θάλασσα Φως Νύχτα Όνειρο Δρόμος Άνεμος Νησί Βροχή Ηχώ Κύμα',
].map(splitWords);

const GENRES = [
  'Rock',
  'Folk',
  'Electronic',
  'Jazz',
  'Hip-Hop',
  'Folk; Rock',
  'Pop',
  'Classical',
  'Ambient',
  'hip hop',
  'R&B/Soul',
  'Metal',
  undefined,
];

const FIRST_ADDED_TIME = Date.UTC(2016, 0, 1, 12);
const ADDED_DAY_COUNT = 3650;
const DAY_MS = 24 * 60 * 60 * 1000;

const MIN_ALBUM_TRACK_COUNT = 7;
const MAX_ALBUM_TRACK_COUNT = 15;
const MAX_ARTIST_ALBUM_COUNT = 8;

function createNameGenerator(getInteger) {
  const pickItem = items => items[getInteger(0, items.length - 1)];
  const createPhrase = () => `${pickItem(ADJECTIVES)} ${pickItem(NOUNS)}`;
  const createInternationalPhrase = () => {
    const words = pickItem(INTERNATIONAL_VOCABULARIES);
    return Array.from({ length: getInteger(1, 3) }, () => pickItem(words)).join(
      ' ',
    );
  };
  const createPersonName = () =>
    `${pickItem(GIVEN_NAMES)} ${pickItem(FAMILY_NAMES)}`;

  const titlePatterns = [
    createPhrase,
    createInternationalPhrase,
    () => `${pickItem(NOUNS)} ${pickItem(NOUNS)}`,
    () => `The ${createPhrase()}`,
    () => `${pickItem(NOUNS)} ${pickItem(CONNECTORS)} ${pickItem(NOUNS)}`,
    () => `${createPhrase()} ${pickItem(NOUNS)}`,
    () => `${pickItem(NOUNS)} ${pickItem(CONNECTORS)} ${createPhrase()}`,
    () => `${pickItem(GIVEN_NAMES)}’s ${createPhrase()}`,
  ];
  const artistPatterns = [
    createPersonName,
    createPersonName,
    createPersonName,
    createPhrase,
    createInternationalPhrase,
    () => `The ${createPhrase()} Band`,
    () => `${createPersonName()} & the ${pickItem(NOUNS)}`,
  ];

  const usedNames = new Set();
  function createUniqueName(patterns) {
    let name;
    do {
      name = pickItem(patterns)();
    } while (usedNames.has(name));
    usedNames.add(name);
    return name;
  }

  return {
    createTitle: () => createUniqueName(titlePatterns),
    createArtistName: () => createUniqueName(artistPatterns),
  };
}

/**
 * Returns `trackCount` source records with distinct titles, about 11 per album.
 * The same `seed` returns the same records.
 */
function generateSourceRecords({ trackCount, seed = 1 }) {
  const getInteger = createIntegerGenerator(seed);
  const { createTitle, createArtistName } = createNameGenerator(getInteger);
  // A second sequence keeps names and durations independent of these tags.
  const getTagInteger = createIntegerGenerator(seed + 1);
  const records = [];
  let albumCount = 0;

  function appendAlbum(artist) {
    const album = createTitle();
    const year = getInteger(1965, 2025);
    const artworkUri = getRasterCoverUri(albumCount);
    const albumTrackCount = getInteger(
      MIN_ALBUM_TRACK_COUNT,
      MAX_ALBUM_TRACK_COUNT,
    );
    const genre = GENRES[getTagInteger(0, GENRES.length - 1)];
    const dateAdded =
      FIRST_ADDED_TIME + getTagInteger(0, ADDED_DAY_COUNT) * DAY_MS;
    albumCount += 1;

    for (
      let trackNumber = 1;
      trackNumber <= albumTrackCount;
      trackNumber += 1
    ) {
      const recordNumber = records.length + 1;
      const title = createTitle();
      const isShort = getInteger(1, 16) === 1;
      const duration = isShort ? getInteger(25, 85) : getInteger(130, 420);
      records.push({
        sourceId: String(recordNumber),
        title,
        artist,
        album,
        albumArtist: artist,
        discNumber: 1,
        trackNumber,
        year,
        duration,
        compilation: false,
        genre,
        dateAdded,
        path: `Music/${artist}/${album}/${trackNumber} ${title}.wav`,
        artworkUri,
        fileUri: getAudioUri({ seed: recordNumber, duration }),
      });
    }
  }

  while (records.length < trackCount) {
    const artist = createArtistName();
    const artistAlbumCount = getInteger(1, MAX_ARTIST_ALBUM_COUNT);
    for (let index = 0; index < artistAlbumCount; index += 1) {
      appendAlbum(artist);
    }
  }
  return records.slice(0, trackCount);
}

module.exports = { generateSourceRecords };
