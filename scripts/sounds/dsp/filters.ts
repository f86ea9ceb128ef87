import {
  createLoop,
  convertDbToGain,
  mixLayers,
  SAMPLE_RATE_HZ,
  convertToSampleCount,
  type Signal,
} from './signal';

/** Longer than the decay of every filter and reverberation here. */
const WARM_UP_SAMPLE_COUNT = convertToSampleCount(6);
const LOOP_SAMPLE_COUNT = createLoop().length;

/** Returns one output sample. `index` is the input sample's position in its signal. */
type Processor = (sample: number, index: number) => number;
/** A constant in Hz, or one value per sample. */
type Frequency = number | Signal;

/** Runs `processors` in series. A loop's end passes through them first, so the result is also a loop. */
export function applyFilters(signal: Signal, ...processors: Processor[]): Signal {
  return processors.reduce((input, processSample) => {
    if (input.length === LOOP_SAMPLE_COUNT) {
      for (let index = input.length - WARM_UP_SAMPLE_COUNT; index < input.length; index++) {
        processSample(input[index]!, index);
      }
    }
    return input.map(processSample);
  }, signal);
}

/** A trapezoidal state-variable filter, which stays stable while its frequency moves. */
function createStateVariableFilter(
  output: 'low' | 'band' | 'high',
  frequency: Frequency,
  q: number,
): Processor {
  const computeCoefficient = (frequencyHz: number) => Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const coefficients =
    typeof frequency === 'number' ? [computeCoefficient(frequency)] : frequency.map(computeCoefficient);
  let bandState = 0;
  let lowState = 0;
  return (sample, index) => {
    const coefficient = coefficients[index % coefficients.length]!;
    const high =
      (sample - (1 / q + coefficient) * bandState - lowState) / (1 + coefficient * (1 / q + coefficient));
    const band = coefficient * high + bandState;
    const low = coefficient * band + lowState;
    bandState = coefficient * high + band;
    lowState = coefficient * band + low;
    if (output === 'band') return band / q;
    return output === 'low' ? low : high;
  };
}

export function createLowPass(frequency: Frequency, q = Math.SQRT1_2): Processor {
  return createStateVariableFilter('low', frequency, q);
}

export function createHighPass(frequency: Frequency, q = Math.SQRT1_2): Processor {
  return createStateVariableFilter('high', frequency, q);
}

/** Has unity gain at `frequency`. */
export function createBandPass(frequency: Frequency, q: number): Processor {
  return createStateVariableFilter('band', frequency, q);
}

/** Changes the band around `frequency` by `gainDb`, as a resonance of a body or a cavity does. */
export function createResonance(frequency: Frequency, q: number, gainDb: number): Processor {
  const filterBand = createBandPass(frequency, q);
  const bandGain = convertDbToGain(gainDb) - 1;
  return (sample, index) => sample + bandGain * filterBand(sample, index);
}

/** Falls by 6 dB per octave above `frequencyHz`. */
export function createOnePoleLowPass(frequencyHz: number): Processor {
  const coefficient = 1 - Math.exp((-2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  let state = 0;
  return (sample) => (state += coefficient * (sample - state));
}

/** An eight-line feedback delay network with a Householder matrix. It outputs only the reflections. */
function createReverberator(decaySec: number, dampingHz: number): Processor {
  const lines = [1433, 1777, 2131, 2593, 3079, 3631, 4273, 4987].map((sampleCount) => ({
    samples: new Float32Array(sampleCount),
    feedback: convertDbToGain((-60 * sampleCount) / convertToSampleCount(decaySec)),
    dampSample: createOnePoleLowPass(dampingHz),
    output: 0,
  }));
  let position = 0;
  return (sample, index) => {
    let sum = 0;
    for (const line of lines) {
      line.output = line.feedback * line.dampSample(line.samples[position % line.samples.length]!, index);
      sum += line.output;
    }
    for (const line of lines) {
      line.samples[position % line.samples.length] = sample + line.output - (2 * sum) / lines.length;
    }
    position++;
    return sum;
  };
}

/** `decaySec` is the time to fall by 60 dB. `wetDb` is the reflections' level relative to `loop`. */
export function addReverb(loop: Signal, decaySec: number, dampingHz: number, wetDb: number): Signal {
  return mixLayers([loop, 0], [applyFilters(loop, createReverberator(decaySec, dampingHz)), wetDb]);
}
