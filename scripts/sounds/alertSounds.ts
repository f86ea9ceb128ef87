import { addEvent, createSignal, getDecayEnvelope, getSustainEnvelope, type Signal } from './dsp/signal';
import { createTone } from './dsp/sources';

/** The modes of a tuned bar. Higher modes are quieter and decay sooner. */
const BAR_MODES = [
  { ratio: 1, amplitude: 1, decaySec: 0.28 },
  { ratio: 2, amplitude: 0.2, decaySec: 0.16 },
  { ratio: 4, amplitude: 0.08, decaySec: 0.06 },
];

/** Three rising notes on a soft mallet instrument. */
export function synthesizeAlert(): Signal {
  const alert = createSignal(2.2);
  [659.26, 880, 1_108.73].forEach((noteHz, noteIndex) => {
    for (const { ratio, amplitude, decaySec } of BAR_MODES) {
      const mode = createTone(
        1.8,
        () => noteHz * ratio,
        (timeSec) => getDecayEnvelope(timeSec, 0.006, decaySec),
      );
      addEvent(alert, mode, noteIndex * 0.17, amplitude);
    }
  });
  return alert;
}

const ALARM_CYCLE_SEC = 2;
/** A notification plays its sound once, and iOS ignores a sound of 30 s or more. */
const ALARM_CYCLE_COUNT = 12;
const ALARM_PULSE_SEC = 0.15;
/** An uneven rhythm on two pitches, unlike a ringtone or a smoke detector. */
const ALARM_PULSES = [
  { startSec: 0, frequencyHz: 988 },
  { startSec: 0.2, frequencyHz: 740 },
  { startSec: 0.4, frequencyHz: 988 },
  { startSec: 0.8, frequencyHz: 740 },
  { startSec: 1, frequencyHz: 988 },
  { startSec: 1.2, frequencyHz: 740 },
  { startSec: 1.4, frequencyHz: 988 },
];
/** Strong harmonics reach the 2 to 4 kHz band, where phone speakers and hearing are most sensitive. */
const ALARM_HARMONIC_AMPLITUDES = [1, 0.45, 0.7, 0.2, 0.25];

/** Starts with a pulse and ends in the rest between two cycles, so it loops in rhythm. */
export function synthesizeAlarm(): Signal {
  const alarm = createSignal(ALARM_CYCLE_SEC * ALARM_CYCLE_COUNT);
  const getAmplitude = (timeSec: number) => getSustainEnvelope(timeSec, 0.01, 0.02, ALARM_PULSE_SEC);
  for (let cycleIndex = 0; cycleIndex < ALARM_CYCLE_COUNT; cycleIndex++) {
    for (const { startSec, frequencyHz } of ALARM_PULSES) {
      ALARM_HARMONIC_AMPLITUDES.forEach((amplitude, index) => {
        const harmonic = createTone(ALARM_PULSE_SEC, () => frequencyHz * (index + 1), getAmplitude);
        addEvent(alarm, harmonic, cycleIndex * ALARM_CYCLE_SEC + startSec, amplitude);
      });
    }
  }
  return alarm;
}
