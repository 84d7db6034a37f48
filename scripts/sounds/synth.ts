export const sampleRate = 22_050;

/** A sound as a function of the seconds since it began. */
export interface Voice {
  seconds: number;
  at(time: number): number;
}

export interface Score {
  seconds: number;
  /** How much of the room is heard, from 0 to 1. */
  room: number;
  notes: { start: number; voice: Voice; level?: number }[];
}

/** Its frequency as a multiple of the note's, its level, and the seconds in which it falls to 1/e. */
type Overtone = [ratio: number, level: number, decay: number];

const turn = 2 * Math.PI;
const hertz = (midiNote: number) => 440 * 2 ** ((midiNote - 69) / 12);
const fade = (time: number, length: number) =>
  Math.sin((Math.PI / 2) * Math.min(1, time / length)) ** 2;

export function struck(overtones: Overtone[], attack: number) {
  const seconds = 8 * Math.max(...overtones.map(([, , decay]) => decay));
  return (midiNote: number): Voice => {
    const pitch = hertz(midiNote);
    const heard = overtones.filter(
      ([ratio]) => ratio * pitch < sampleRate * 0.45,
    );
    return {
      seconds,
      at: (time) =>
        fade(time, attack) *
        heard.reduce(
          (sum, [ratio, level, decay]) =>
            sum +
            level *
              Math.exp(-time / decay) *
              Math.sin(turn * pitch * ratio * time),
          0,
        ),
    };
  };
}

export function beep(midiNote: number, seconds: number, edge: number): Voice {
  return {
    seconds,
    at(time) {
      const phase = turn * hertz(midiNote) * time;
      const tone =
        Math.sin(phase) +
        0.25 * Math.sin(2 * phase) +
        0.1 * Math.sin(3 * phase);
      return tone * fade(time, edge) * fade(seconds - time, edge);
    },
  };
}

export function chirp(fromHz: number, toHz: number, seconds: number): Voice {
  return {
    seconds,
    at(time) {
      const glide =
        fromHz * time + ((toHz - fromHz) * time ** 2) / (2 * seconds);
      const warble = 1.5 * Math.sin(turn * 34 * time);
      return (
        Math.sin((Math.PI * time) / seconds) * Math.sin(turn * glide + warble)
      );
    },
  };
}

const echoSeconds = [0.037, 0.071, 0.113, 0.179, 0.263, 0.389];
const peak = 0.85;
/** Rounds off the loudest notes, so that the rest can be louder. */
const drive = 1.3;

function mix({ seconds, notes }: Score): Float64Array {
  const samples = new Float64Array(Math.round(seconds * sampleRate));
  for (const { start, voice, level = 1 } of notes) {
    for (let step = 0; step < voice.seconds * sampleRate; step++) {
      const index = (Math.round(start * sampleRate) + step) % samples.length;
      samples[index] =
        (samples[index] ?? 0) + level * voice.at(step / sampleRate);
    }
  }
  return samples;
}

/** Whatever rings past the end wraps round to the start, so the loop has no seam. */
export function render(score: Score): Int16Array {
  const dry = mix(score);
  const wet = dry.map((sample, index) =>
    echoSeconds.reduce(
      (sum, delay, order) =>
        sum +
        score.room *
          0.7 ** order *
          (dry.at(index - Math.round(delay * sampleRate)) ?? 0),
      sample,
    ),
  );
  const loudest = wet.reduce(
    (most, sample) => Math.max(most, Math.abs(sample)),
    0,
  );
  // Starting at the last zero crossing keeps the first play from clicking.
  const first = wet.findLastIndex(
    (sample, index) => sample * (wet.at(index - 1) ?? 0) <= 0,
  );
  return Int16Array.from(wet, (_, index) => {
    const sample = (wet[(first + index) % wet.length] ?? 0) / loudest;
    return Math.round(
      (32_767 * peak * Math.tanh(drive * sample)) / Math.tanh(drive),
    );
  });
}
