import type { BuiltinSound } from "../../src/models/Sound";
import { beep, chirp, type Score, struck, type Voice } from "./synth";

const celesta = struck(
  [
    [1, 1, 0.55],
    [2, 0.4, 0.3],
    [3, 0.14, 0.16],
    [4, 0.08, 0.08],
  ],
  0.006,
);
const woodenBar = struck(
  [
    [1, 1, 0.24],
    [3.98, 0.35, 0.06],
    [9.2, 0.1, 0.015],
  ],
  0.003,
);
const bell = struck(
  [
    [1, 1, 0.9],
    [1.003, 0.4, 1],
    [2.76, 0.35, 0.45],
    [5.4, 0.14, 0.16],
  ],
  0.003,
);
const string = struck(
  [1, 2, 3, 4, 5, 6].map((ratio) => [ratio, ratio ** -1.4, 0.7 / ratio]),
  0.004,
);

/** MIDI notes, `step` seconds apart. 0 is a rest. */
function tune(
  play: (note: number) => Voice,
  step: number,
  bars: number[][],
  level = 1,
): Score["notes"] {
  return bars
    .flat()
    .flatMap((note, index) =>
      note ? { start: index * step, voice: play(note), level } : [],
    );
}

function repeat(count: number, every: number, notes: Score["notes"]) {
  return Array.from({ length: count }, (_, round) =>
    notes.map((note) => ({ ...note, start: note.start + round * every })),
  ).flat();
}

const sweep = (chord: number[]) => [
  ...chord,
  ...chord.map((note) => note + 12),
  0,
  0,
];

export const scores: Record<BuiltinSound, Score> = {
  sunrise: {
    seconds: 12.8,
    room: 0.22,
    notes: [
      ...tune(celesta, 0.4, [
        [74, 78, 81, 86, 0, 85, 81, 0],
        [71, 78, 83, 86, 0, 88, 86, 0],
        [79, 83, 86, 90, 0, 88, 86, 83],
        [81, 85, 88, 93, 0, 88, 0, 0],
      ]),
      ...tune(
        celesta,
        0.8,
        [
          [62, 69, 66, 69],
          [59, 66, 62, 66],
          [67, 74, 71, 74],
          [69, 76, 73, 0],
        ],
        0.5,
      ),
    ],
  },
  marimba: {
    seconds: 8,
    room: 0.14,
    notes: [
      ...tune(woodenBar, 1 / 6, [
        [72, 0, 76, 79, 0, 76, 84, 0, 79, 81, 79, 0],
        [69, 0, 72, 76, 0, 72, 81, 0, 76, 79, 76, 0],
        [77, 0, 81, 84, 0, 81, 86, 0, 84, 81, 77, 0],
        [79, 0, 83, 86, 0, 83, 79, 81, 83, 84, 0, 0],
      ]),
      ...tune(woodenBar, 1, [[60, 67, 57, 64, 65, 72, 67, 62]], 0.5),
    ],
  },
  chimes: {
    seconds: 9.6,
    room: 0.28,
    notes: tune(bell, 0.3, [
      [89, 0, 84, 86, 0, 0, 81, 0],
      [79, 84, 0, 0, 77, 0, 0, 0],
      [86, 0, 91, 89, 0, 84, 0, 81],
      [0, 86, 84, 0, 77, 0, 0, 0],
    ]),
  },
  birdsong: {
    seconds: 8,
    room: 0.12,
    notes: [
      ...repeat(3, 0.26, [{ start: 0, voice: chirp(2100, 3300, 0.16) }]),
      ...repeat(8, 0.08, [
        { start: 0.95, voice: chirp(3900, 2900, 0.06), level: 0.7 },
      ]),
      ...repeat(2, 0.8, [
        { start: 2.1, voice: chirp(2900, 2700, 0.26) },
        { start: 2.42, voice: chirp(2250, 2150, 0.3), level: 0.8 },
      ]),
      ...repeat(4, 0.2, [{ start: 4.1, voice: chirp(3400, 2000, 0.13) }]),
      { start: 5, voice: chirp(1800, 3100, 0.36) },
      ...repeat(11, 0.07, [
        { start: 5.9, voice: chirp(2600, 3600, 0.05), level: 0.6 },
      ]),
      { start: 6.8, voice: chirp(3200, 2300, 0.34) },
    ],
  },
  harp: {
    seconds: 9.6,
    room: 0.25,
    notes: tune(
      string,
      0.16,
      [
        [63, 67, 70, 74],
        [60, 63, 67, 70],
        [68, 72, 75, 79],
        [65, 68, 72, 75],
        [67, 70, 74, 77],
        [70, 74, 77, 79],
      ].map(sweep),
    ),
  },
  pulse: {
    seconds: 8,
    room: 0.1,
    notes: tune((note) => beep(note, 0.38, 0.12), 0.5, [
      [76, 76, 81, 0],
      [76, 76, 83, 0],
      [76, 76, 85, 0],
      [83, 83, 81, 0],
    ]),
  },
  classic: {
    seconds: 8,
    room: 0,
    notes: repeat(
      8,
      1,
      repeat(4, 0.14, [{ start: 0, voice: beep(95, 0.085, 0.008) }]),
    ),
  },
};
