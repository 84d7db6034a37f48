import type {
  Playback,
  PlayOptions,
  SoundPlayer,
} from "../../src/core/platform/services";
import type { SoundSource } from "../../src/models/Sound";
import type { Hardware, Span } from "./hardware";
import type { AppProcess } from "./process";

interface PlaybackRecord extends Span {
  /** A built-in sound's name, or a file's path. */
  sound: string;
  volume: number;
  gain: number;
  loop: boolean;
}

/** Makes the sound for real. A browser has one; tests only keep the log. */
export type AudioOutput = (
  sound: string | Uint8Array,
  options: PlayOptions,
) => Playback;

export type Speaker = ReturnType<typeof createSpeaker>;

const clipMs = 25_000;

/** Whether it begins as a wav, mp3, aac, m4a, flac or ogg file does. */
function isAudio(bytes: Uint8Array | undefined): bytes is Uint8Array {
  return /^(RIFF|ID3|fLaC|OggS|....ftyp|\xff[\xe0-\xff])/s.test(
    String.fromCharCode(...(bytes?.subarray(0, 8) ?? [])),
  );
}

export function createSpeaker(
  { data, time, changed }: Hardware,
  output?: AudioOutput,
) {
  function load(source: SoundSource) {
    if ("builtin" in source) return source.builtin;
    const bytes = data.files[source.path];
    if (!isAudio(bytes)) throw new Error("The sound cannot be decoded");
    return bytes;
  }

  function start(source: SoundSource, options: PlayOptions): Playback {
    const audio = load(source);
    const { volume, gain, loop } = options;
    const sound = "builtin" in source ? source.builtin : source.path;
    const heard: PlaybackRecord = {
      sound,
      volume,
      gain,
      loop,
      from: time.now(),
      until: null,
    };
    const onEnd = () => {
      stop();
      options.onEnd();
    };
    const real = output?.(audio, { ...options, onEnd });
    const cancelEnd = loop || real ? undefined : time.after(clipMs, onEnd);

    function stop() {
      cancelEnd?.();
      real?.stop();
      heard.until ??= time.now();
      changed();
    }

    speaker.heard.push(heard);
    changed();
    return {
      stop,
      setGain(level) {
        heard.gain = level;
        real?.setGain(level);
      },
    };
  }

  function serviceFor(process: AppProcess): SoundPlayer {
    process.onDeath(() => (speaker.vibrating = false));
    return {
      async play(source, options) {
        // The sound starts only after a call that has neither failed nor died.
        await process.guard("sound", { play: async () => load(source) }).play();
        if (!process.isAlive()) return new Promise<never>(() => undefined);
        const playback = start(source, options);
        process.onDeath(playback.stop);
        return playback;
      },
      ...process.guard<Pick<SoundPlayer, "prepare">>("sound", {
        async prepare(path) {
          load({ path });
        },
      }),
      vibrate(on) {
        if (process.isAlive()) speaker.vibrating = on;
      },
    };
  }

  const speaker = {
    heard: [] as PlaybackRecord[],
    vibrating: false,
    start,
    canPlay: (path: string) => isAudio(data.files[path]),
    serviceFor,
  };
  return speaker;
}
