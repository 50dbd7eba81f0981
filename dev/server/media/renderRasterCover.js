const { PNG } = require('pngjs');
const { getCoverColors } = require('./renderCover');

const COVER_SIZE = 400;
const RGB_COLOR_TYPE = 2;
const UP_FILTER_TYPE = 2;

// Each maps a point of the unit square to a distance, which is drawn as bands.
const DISTANCE_FUNCTIONS = [
  (x, y) => Math.sqrt((x - 0.5) ** 2 + (y - 0.5) ** 2),
  (x, y) => (x + y) * Math.SQRT1_2,
  (x, y) => Math.sqrt((x - 0.5) ** 2 + Math.max(0.6 - y, 0) ** 2),
  (x, y) => (Math.abs(x - 0.5) + y) * Math.SQRT1_2,
  (x, y) => Math.sqrt(x ** 2 + (1 - y) ** 2),
  (x, y) => Math.max(Math.abs(x - 0.5), Math.abs(y - 0.65)),
  (x, y) => y + 0.06 * (1 + Math.sin(8 * x)),
];

/**
 * Returns a PNG cover for a generated library. Chromium parses each SVG image on
 * the main thread, which would dominate the cost of scrolling thousands of them.
 */
function renderRasterCover(coverIndex) {
  const colors = getCoverColors(coverIndex).map(color =>
    Buffer.from(color.slice(1), 'hex'),
  );
  const getDistance =
    DISTANCE_FUNCTIONS[coverIndex % DISTANCE_FUNCTIONS.length];
  const bandWidth = 0.12 + 0.07 * (coverIndex % 3);
  const data = Buffer.alloc(COVER_SIZE ** 2 * 3);

  for (let pixelIndex = 0; pixelIndex < COVER_SIZE ** 2; pixelIndex += 1) {
    const x = (pixelIndex % COVER_SIZE) / COVER_SIZE;
    const y = Math.floor(pixelIndex / COVER_SIZE) / COVER_SIZE;
    const distance = getDistance(x, y) + 1 / COVER_SIZE;
    const bandIndex = Math.floor(distance / bandWidth);
    // The first pixel of a band is blended with the previous band.
    const opacity = Math.min(
      (distance - bandIndex * bandWidth) * COVER_SIZE,
      1,
    );
    const previousColor = colors[bandIndex % colors.length];
    const color = colors[(bandIndex + 1) % colors.length];
    for (let channel = 0; channel < 3; channel += 1) {
      data[pixelIndex * 3 + channel] =
        color[channel] * opacity + previousColor[channel] * (1 - opacity);
    }
  }
  return PNG.sync.write(
    { width: COVER_SIZE, height: COVER_SIZE, data },
    {
      colorType: RGB_COLOR_TYPE,
      inputColorType: RGB_COLOR_TYPE,
      inputHasAlpha: false,
      filterType: UP_FILTER_TYPE,
    },
  );
}

module.exports = { renderRasterCover };
