const { createIntegerGenerator } = require('../../createIntegerGenerator');
const { COVER_PATTERNS } = require('./coverPatterns');

// The palette and pattern counts are coprime, so every pair occurs.
const PALETTES = [
  ['#ef476f', '#073b4c', '#ffd166', '#fff4e0'],
  ['#0b3954', '#bfd7ea', '#ff6663', '#087e8b'],
  ['#f4e285', '#f4a259', '#5b8e7d', '#bc4b51'],
  ['#3a0ca3', '#f72585', '#ff9e00', '#fffbe0'],
  ['#2a9d8f', '#264653', '#e9c46a', '#f4f1de'],
  ['#f1e9db', '#1d3557', '#e63946', '#7fb3c8'],
  ['#606c38', '#dda15e', '#fefae0', '#283618'],
  ['#ffd9c0', '#d1495b', '#edae49', '#00798c'],
  ['#c8401e', '#ffe8c8', '#1c1a27', '#f29e4c'],
  ['#ffb703', '#3d0c11', '#9d0208', '#e85d04'],
  ['#f3eee0', '#1b4965', '#e09f3e', '#62a87c'],
  ['#a8d5ba', '#14453d', '#fff8e8', '#d4a017'],
  ['#cdb4db', '#3c1642', '#fff3b0', '#7b4b94'],
  ['#8ecae6', '#1f5c3d', '#fb8500', '#fdfcdc'],
  ['#e4572e', '#ffe3b3', '#29335c', '#f3a712'],
  ['#03045e', '#0077b6', '#90e0ef', '#00b4d8'],
  ['#0f4c5c', '#5fad9b', '#f7e1a0', '#fff9eb'],
  ['#ffd60a', '#1b1b3a', '#ff5d8f', '#fdfffc'],
  ['#2541b2', '#f9dc5c', '#ff7b9c', '#e8f1f2'],
  ['#ff8fab', '#590d22', '#fff0f3', '#c9184a'],
  ['#1a1b41', '#baff29', '#6290c3', '#f1ffe7'],
  ['#ecc891', '#8a3b12', '#1f7a8c', '#cf7b3a'],
  ['#fde4cf', '#12355b', '#1d84b5', '#8fd5e0'],
  ['#14102b', '#ff4d6d', '#ffca3a', '#5a4fcf'],
  ['#9b1d20', '#f7ede2', '#f6bd60', '#3d2b3d'],
];

function getCoverColors(coverIndex) {
  const palette = PALETTES[coverIndex % PALETTES.length];
  const colorOffset = Math.floor(
    coverIndex / (PALETTES.length * COVER_PATTERNS.length),
  );
  return palette.map(
    (_, index) => palette[(index + colorOffset) % palette.length],
  );
}

/** Returns the SVG document of the cover at `coverIndex`. */
function renderCover(coverIndex) {
  const colors = getCoverColors(coverIndex);
  const drawPattern = COVER_PATTERNS[coverIndex % COVER_PATTERNS.length];
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 100 100">',
    `<rect width="100" height="100" fill="${colors[0]}"/>`,
    drawPattern(colors, createIntegerGenerator(coverIndex)),
    '</svg>',
  ].join('');
}

module.exports = { getCoverColors, renderCover };
