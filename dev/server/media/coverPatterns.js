// A pattern takes four colours and `getInteger(min, max)`, and returns the SVG
// elements of a 100 by 100 cover whose background is the first colour.

const repeatElement = (count, drawElement) =>
  Array.from({ length: count }, (_, index) => drawElement(index)).join('');

const drawRectangle = (x, y, width, height, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const drawPath = (commands, fill) => `<path d="${commands}" fill="${fill}"/>`;

function drawHorizon(colors, getInteger) {
  const horizonY = getInteger(56, 60);
  return (
    drawRectangle(0, horizonY, 100, 50, colors[1]) +
    drawCircle(50, horizonY, 16.5, colors[2])
  );
}

function drawRipples(colors, getInteger) {
  const centerX = getInteger(18, 28);
  const rings = repeatElement(14, index =>
    drawCircle(centerX, 78, 9 * (index + 1), 'none'),
  );
  return `<g stroke="${colors[1]}" stroke-width="2">${rings}</g>`;
}

function drawQuadrants(colors) {
  return (
    drawPath('M100 0V100H0Z', colors[1]) +
    drawPath('M0 0L100 100H0Z', colors[2]) +
    drawPath('M0 0L50 50L0 100Z', colors[3])
  );
}

function drawNightSky(colors, getInteger) {
  const stops = repeatElement(
    3,
    index =>
      `<stop offset="${[0, 0.68, 1][index]}" stop-color="${colors[index]}"/>`,
  );
  return (
    `<linearGradient id="sky" x1="0.3" y1="-0.1" x2="0.7" y2="1.1">${stops}</linearGradient>` +
    drawRectangle(0, 0, 100, 100, 'url(#sky)') +
    drawCircle(getInteger(66, 72), 30, 11, colors[3])
  );
}

function drawStripes(colors) {
  return repeatElement(
    4,
    index =>
      drawRectangle(index * 25 + 13, 0, 12, 100, colors[1]) +
      drawRectangle(index * 25 + 12.5, 0, 2.5, 100, colors[2]),
  );
}

function drawOverlap(colors) {
  return (
    drawCircle(62, 50, 20, colors[1]) +
    `<g opacity="0.82">${drawCircle(38, 50, 20, colors[2])}</g>`
  );
}

function drawDiagonal(colors) {
  return drawPath('M100 0V100H0Z', colors[1]);
}

function drawArches(colors, getInteger) {
  const centerY = getInteger(52, 66);
  return repeatElement(4, index => {
    const radius = 38 - index * 9.5;
    return drawPath(
      `M${50 - radius} 100V${centerY}a1 1 0 0 1 ${radius * 2} 0V100Z`,
      colors[(index + 1) % 4],
    );
  });
}

function drawDots(colors, getInteger) {
  const accentIndex = getInteger(0, 24);
  return repeatElement(25, index =>
    drawCircle(
      18 + (index % 5) * 16,
      18 + Math.floor(index / 5) * 16,
      index === accentIndex ? 7 : 2 + index / 6,
      colors[index === accentIndex ? 2 : 1],
    ),
  );
}

function drawHills(colors, getInteger) {
  return repeatElement(3, index => {
    const y = 38 + index * 20;
    const amplitude = getInteger(12, 26) * (index % 2 ? -1 : 1);
    return drawPath(
      `M0 ${y}C35 ${y - amplitude} 65 ${y + amplitude} 100 ${y}V100H0Z`,
      colors[3 - index],
    );
  });
}

function drawTiles(colors, getInteger) {
  return repeatElement(16, index => {
    const translation = `${(index % 4) * 25} ${Math.floor(index / 4) * 25}`;
    const rotation = `${getInteger(0, 3) * 90} 12.5 12.5`;
    const tile = drawPath(
      'M0 0H25A25 25 0 0 1 0 25Z',
      colors[getInteger(1, 3)],
    );
    return `<g transform="translate(${translation}) rotate(${rotation})">${tile}</g>`;
  });
}

function drawBars(colors, getInteger) {
  return repeatElement(9, index => {
    const height = getInteger(14, 72);
    const fill = colors[index % 4 === 2 ? 2 : 1];
    return drawRectangle(11.5 + index * 9, 50 - height / 2, 5, height, fill);
  });
}

function drawPeaks(colors, getInteger) {
  return (
    drawCircle(getInteger(20, 40), 24, 9, colors[2]) +
    drawPath(`M20 100L70 ${getInteger(26, 38)}L120 100Z`, colors[3]) +
    drawPath(`M-20 100L30 ${getInteger(46, 56)}L80 100Z`, colors[1])
  );
}

const COVER_PATTERNS = [
  drawHorizon,
  drawRipples,
  drawQuadrants,
  drawNightSky,
  drawStripes,
  drawOverlap,
  drawDiagonal,
  drawArches,
  drawDots,
  drawHills,
  drawTiles,
  drawBars,
  drawPeaks,
];

module.exports = { COVER_PATTERNS };
