// CommonJS, because the dev server loads this module without a transform.
const { uniformInt } = require('pure-rand/distribution/uniformInt');
const { xoroshiro128plus } = require('pure-rand/generator/xoroshiro128plus');

/** Returns a seeded `getInteger(min, max)`, with both bounds inclusive. */
function createIntegerGenerator(seed) {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighbouring seeds are correlated.
  generator.jump();
  return (min, max) => uniformInt(generator, min, max);
}

module.exports = { createIntegerGenerator };
