import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";

import { scores } from "./scores";
import { render, sampleRate } from "./synth";

mkdirSync("assets/sounds", { recursive: true });
for (const [id, score] of Object.entries(scores)) {
  const path = `assets/sounds/${id}.wav`;
  const toWav = `-v error -y -f s16le -ar ${sampleRate} -ac 1 -i - -bitexact`;
  execFileSync("ffmpeg", [...toWav.split(" "), path], { input: render(score) });
  console.log(`${path}  ${score.seconds} s`);
}
