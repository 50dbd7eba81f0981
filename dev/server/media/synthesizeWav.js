const { createIntegerGenerator } = require('../../createIntegerGenerator');

const SAMPLE_RATE = 16000;
const BYTES_PER_SAMPLE = 2;
const MAX_DURATION_SEC = 2 * 60 * 60;
const NOTE_SEC = 2.5;
const ATTACK_SEC = 0.01;
const FADE_OUT_SEC = 3;
const STEPS_PER_CHORD = 8;

// Chords are semitone offsets from the tonic.
const TONIC = [0, 4, 7, 11, 14];
const SUPERTONIC = [2, 5, 9, 12, 16];
const SUBDOMINANT = [-7, 0, 4, 9, 12];
const DOMINANT = [-5, 2, 7, 11, 14];
const SUBMEDIANT = [-3, 4, 7, 12, 16];
const PROGRESSIONS = [
  [TONIC, SUBMEDIANT, SUBDOMINANT, DOMINANT],
  [SUBMEDIANT, SUBDOMINANT, TONIC, DOMINANT],
  [SUPERTONIC, DOMINANT, TONIC, SUBMEDIANT],
  [SUBDOMINANT, TONIC, SUPERTONIC, SUBMEDIANT],
];

/** Mixes a decaying sine into `loop`, wrapping around its end. */
function mixNote(loop, { startIndex, midiNote, amplitude }) {
  const frequency = 440 * 2 ** ((midiNote - 69) / 12);
  const phaseStep = (2 * Math.PI * frequency) / SAMPLE_RATE;
  const sampleCount = NOTE_SEC * SAMPLE_RATE;
  const decay = 0.002 ** (1 / sampleCount);
  // A two-pole resonator avoids a call to Math.sin for each sample.
  const feedback = 2 * decay * Math.cos(phaseStep);
  let previous = 0;
  let current = amplitude * Math.sin(phaseStep);

  for (let index = 0; index < sampleCount; index += 1) {
    const attackGain = Math.min(1, index / (ATTACK_SEC * SAMPLE_RATE));
    loop[(startIndex + index) % loop.length] += current * attackGain;
    const next = feedback * current - decay * decay * previous;
    previous = current;
    current = next;
  }
}

/** Returns the PCM bytes of four arpeggiated chords that repeat seamlessly. */
function synthesizeLoop(seed) {
  const getInteger = createIntegerGenerator(seed);
  const tonicNote = getInteger(57, 66);
  const chords = PROGRESSIONS[getInteger(0, PROGRESSIONS.length - 1)];
  const samplesPerStep = Math.round(
    (SAMPLE_RATE * getInteger(260, 440)) / 1000,
  );
  const loop = new Float32Array(
    chords.length * STEPS_PER_CHORD * samplesPerStep,
  );

  chords.forEach((chord, chordIndex) => {
    const chordStartIndex = chordIndex * STEPS_PER_CHORD * samplesPerStep;
    mixNote(loop, {
      startIndex: chordStartIndex,
      midiNote: tonicNote + chord[0] - 12,
      amplitude: 6000,
    });
    for (let step = 0; step < STEPS_PER_CHORD; step += 1) {
      mixNote(loop, {
        startIndex: chordStartIndex + step * samplesPerStep,
        midiNote: tonicNote + chord[getInteger(0, chord.length - 1)],
        amplitude: getInteger(2500, 4500),
      });
    }
  });
  return Buffer.from(new Int16Array(loop).buffer);
}

function applyFades(pcm) {
  const sampleCount = pcm.length / BYTES_PER_SAMPLE;
  const samples = new Int16Array(pcm.buffer, pcm.byteOffset, sampleCount);
  const fadeOutCount = Math.min(FADE_OUT_SEC * SAMPLE_RATE, sampleCount / 4);
  for (let index = 0; index < fadeOutCount; index += 1) {
    samples[index] *= Math.min(1, index / (ATTACK_SEC * SAMPLE_RATE));
    samples[sampleCount - 1 - index] *= index / fadeOutCount;
  }
}

function encodeRiffChunk(id, parts) {
  const byteCount = parts.reduce((total, part) => total + part.length, 0);
  const header = Buffer.alloc(8);
  header.write(id, 'ascii');
  header.writeUInt32LE(byteCount, 4);
  return Buffer.concat([header, ...parts, Buffer.alloc(byteCount % 2)]);
}

function encodeFormatChunk() {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // Channel count
  format.writeUInt32LE(SAMPLE_RATE, 4);
  format.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);
  return encodeRiffChunk('fmt ', [format]);
}

/** Returns a WAV file of `duration` seconds, followed by RIFF `tagChunks`. */
function synthesizeWav({ seed, duration, tagChunks = [] }) {
  if (!(duration > 0 && duration <= MAX_DURATION_SEC)) {
    throw new RangeError(
      `duration must be in (0, ${MAX_DURATION_SEC}] seconds, received ${duration}`,
    );
  }
  const byteCount = Math.round(duration * SAMPLE_RATE) * BYTES_PER_SAMPLE;
  const pcm = Buffer.alloc(byteCount, synthesizeLoop(seed));
  applyFades(pcm);

  return encodeRiffChunk('RIFF', [
    Buffer.from('WAVE'),
    encodeFormatChunk(),
    encodeRiffChunk('data', [pcm]),
    ...tagChunks,
  ]);
}

module.exports = { encodeRiffChunk, synthesizeWav };
