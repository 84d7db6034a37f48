import { readFileSync } from "node:fs";

import { builtinSounds, defaultSound } from "../../src/models/Sound";

describe.each(builtinSounds)("the %s sound", (id) => {
  const wav = readFileSync(`assets/sounds/${id}.wav`);
  const samples = new Int16Array(Uint8Array.from(wav.subarray(44)).buffer);

  test("is 16-bit mono PCM under 30 s, as iOS demands", () => {
    const [format, channels, bits] = [20, 22, 34].map((at) =>
      wav.readUInt16LE(at),
    );
    expect({ format, channels, bits }).toEqual({
      format: 1,
      channels: 1,
      bits: 16,
    });
    expect(samples.length / wav.readUInt32LE(24)).toBeLessThan(30);
  });

  test("is loud without clipping, and loops at a zero crossing", () => {
    const power = samples.reduce(
      (sum, sample) => sum + (sample / 32_768) ** 2,
      0,
    );
    expect(10 * Math.log10(power / samples.length)).toBeGreaterThan(-15);
    expect(samples.every((sample) => Math.abs(sample) < 30_000)).toBe(true);
    expect(samples[0] * samples.at(-1)).toBeLessThanOrEqual(0);
  });
});

test("Android's backstop plays the default sound", () => {
  const source =
    "android/app/src/main/java/app/socialclock/backstop/BackstopAlert.kt";
  expect(readFileSync(source, "utf8")).toContain(`R.raw.${defaultSound}`);
});
