import { writeFileSync } from 'node:fs';

import { ALARM_SOUND_FILE_NAME } from '../../src/native/alarmSound';

const OUTPUT_PATH = `assets/${ALARM_SOUND_FILE_NAME}`;
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
/** 1 dB below full scale, so that resampling does not clip. */
const PEAK_SAMPLE_VALUE = 29_200;

/** Ends in silence, so that the sound loops without a click. */
const DURATION_SECONDS = 3.6;
/** Three pulses and two, twice: the rhythm of a high-priority medical alarm. */
const PULSE_STARTS_SECONDS = [0, 0.22, 0.44, 0.88, 1.1, 1.65, 1.87, 2.09, 2.53, 2.75];
const PULSE_SECONDS = 0.17;
const FADE_SECONDS = 0.015;

/** The harmonics span 1 to 4 kHz, where phone speakers and hearing are most efficient. */
const FUNDAMENTAL_HZ = 960;
const HARMONIC_NUMBERS = [1, 2, 3, 4];

function calculateEnvelope(timeSeconds: number): number {
  const pulseStartSeconds = PULSE_STARTS_SECONDS.findLast((start) => start <= timeSeconds) ?? 0;
  const elapsedSeconds = timeSeconds - pulseStartSeconds;
  const edgeDistanceSeconds = Math.min(elapsedSeconds, PULSE_SECONDS - elapsedSeconds);
  return Math.max(0, Math.min(1, edgeDistanceSeconds / FADE_SECONDS));
}

function calculateTone(timeSeconds: number): number {
  return HARMONIC_NUMBERS.reduce((sum, harmonicNumber) => {
    // Schroeder phases keep the harmonics from peaking together, which is louder at the same peak.
    const phase = (Math.PI * harmonicNumber ** 2) / HARMONIC_NUMBERS.length;
    return sum + Math.sin(2 * Math.PI * harmonicNumber * FUNDAMENTAL_HZ * timeSeconds + phase);
  }, 0);
}

function createSamples(): number[] {
  const amplitudes = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    return calculateEnvelope(timeSeconds) * calculateTone(timeSeconds);
  });
  const peakAmplitude = amplitudes.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
  return amplitudes.map((amplitude) => Math.round((amplitude / peakAmplitude) * PEAK_SAMPLE_VALUE));
}

/** Encodes mono 16-bit PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => data.writeInt16LE(sample, index * BYTES_PER_SAMPLE));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

writeFileSync(OUTPUT_PATH, encodeWav(createSamples()));
console.log(`Wrote ${OUTPUT_PATH}`);
