import {
  limits,
  Refusal,
  type SoundFormat,
  soundFormats,
} from "@social-clock/contract";
import * as media from "mediabunny";

// Its warnings about a file would land unformatted in the server's log.
media.Logging.level = media.LogLevel.Silent;

const containers: Record<SoundFormat, media.InputFormat> = {
  mp3: media.MP3,
  m4a: media.MP4,
  aac: media.ADTS,
  wav: media.WAVE,
  flac: media.FLAC,
  ogg: media.OGG,
};

export interface AudioFacts {
  format: SoundFormat;
  durationSec: number;
}

export function soundTooLarge(): Refusal {
  const megabytes = limits.soundBytes / 2 ** 20;
  const message = `A sound can be at most ${megabytes} MB`;
  return new Refusal("sound_too_large", message, "file");
}

/** The length comes from the frames themselves: an mp3's header can be wrong both ways. */
async function measure(bytes: Uint8Array): Promise<AudioFacts | undefined> {
  const input = new media.Input({
    source: new media.BufferSource(bytes),
    formats: media.ALL_FORMATS,
  });
  const container = await input.getFormat();
  const format = soundFormats.find((name) => containers[name] === container);
  const audio = format && (await input.getPrimaryAudioTrack());
  if (!audio || (await input.getPrimaryVideoTrack())) return undefined;
  const playable =
    (await audio.getCodec()) || (await audio.getInternalCodecId()) === "alac";
  // `computeDuration` returns the end timestamp, and a clip from a stream does not start at 0.
  const startSec = Math.max(0, await audio.getFirstTimestamp());
  const durationSec = (await audio.computeDuration()) - startSec;
  return playable && durationSec > 0 ? { format, durationSec } : undefined;
}

/** A sound's true format and length, from its content alone. It refuses what a group may not have. */
export async function inspectAudio(bytes: Uint8Array): Promise<AudioFacts> {
  if (bytes.length > limits.soundBytes) throw soundTooLarge();
  const facts = await measure(bytes).catch(() => undefined);
  if (!facts) {
    throw new Refusal(
      "sound_format",
      `This file is damaged, or is not audio in an accepted format: ${soundFormats.join(", ")}`,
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
