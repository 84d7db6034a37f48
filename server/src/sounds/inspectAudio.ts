import {
  limits,
  Refusal,
  type SoundFormat,
  soundFormats,
} from "@social-clock/contract";

export interface AudioFacts {
  format: SoundFormat;
  durationSec: number;
}

async function measure(bytes: Uint8Array): Promise<AudioFacts | undefined> {
  // It is large, and most processes never see an upload.
  const media = await import("mediabunny");
  const containers = {
    mp3: media.MP3,
    m4a: media.MP4,
    aac: media.ADTS,
    wav: media.WAVE,
    flac: media.FLAC,
    ogg: media.OGG,
  };
  const input = new media.Input({
    source: new media.BufferSource(bytes),
    formats: media.ALL_FORMATS,
  });
  const container = await input.getFormat();
  const format = soundFormats.find((name) => containers[name] === container);
  return format && { format, durationSec: await input.computeDuration() };
}

/** A sound's true format and length, from its content alone. It refuses what a group may not have. */
export async function inspectAudio(bytes: Uint8Array): Promise<AudioFacts> {
  if (bytes.length > limits.soundBytes) {
    throw new Refusal("sound_too_large", "A sound can be at most 1 MB", "file");
  }
  const facts = await measure(bytes).catch(() => undefined);
  if (!facts) {
    throw new Refusal(
      "sound_format",
      `A sound must be one of these audio formats: ${soundFormats.join(", ")}`,
      "file",
    );
  }
  if (facts.durationSec > limits.soundSeconds + limits.soundPaddingSeconds) {
    throw new Refusal(
      "sound_too_long",
      `A sound can be at most ${limits.soundSeconds} seconds long`,
      "file",
    );
  }
  return facts;
}
