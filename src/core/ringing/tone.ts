import { defaultSound, type SoundSource } from "../../models/Sound";
import type { Context } from "../context";
import type { Alert } from "../platform/scheduler";
import type { Playback } from "../platform/services";

const rampMs = 10_000;
const rampStepMs = 250;
/** A ramp is audible from its start. */
const lowestGain = 0.1;
/** How long a sound may take to start. Nothing follows the fallback, so it is given longer. */
const patienceMs = { chosen: 1500, fallback: 6000 };
const retryMs = 1000;
const fallback: SoundSource = { builtin: defaultSound };

export interface Tone {
  isPlaying(): boolean;
  stop(): void;
}

/** Loops an alert's sound until stopped. A sound that fails, hangs or breaks off gives way to the default. */
export function startTone(
  { services, work }: Context,
  alert: Alert,
  onPlaying: () => void,
): Tone {
  const { clock, sound, crashReports } = services;
  const startedAt = clock.monotonic();
  let playback: Playback | null = null;
  let attempt = 0;
  let cancelWait: (() => void) | undefined;
  let cancelRamp: (() => void) | undefined;

  function gain() {
    const progress = alert.vibrate
      ? 1
      : (clock.monotonic() - startedAt) / rampMs;
    return progress < 1 ? lowestGain + (1 - lowestGain) * progress : 1;
  }

  function ramp() {
    const level = gain();
    playback?.setGain(level);
    if (level < 1) cancelRamp = clock.after(rampStepMs, ramp);
  }

  function abandon() {
    attempt += 1;
    cancelWait?.();
    cancelRamp?.();
    playback?.stop();
    playback = null;
  }

  async function play(source: SoundSource) {
    const mine = attempt;
    function giveWay(error: unknown) {
      if (mine !== attempt) return;
      crashReports.record(error, "ringing.sound");
      abandon();
      if (source === fallback)
        cancelWait = clock.after(retryMs, () => begin(fallback));
      else begin(fallback);
    }

    cancelWait = clock.after(
      source === fallback ? patienceMs.fallback : patienceMs.chosen,
      () => giveWay(new Error("The sound did not start")),
    );
    try {
      const started = await sound.play(source, {
        volume: alert.volume,
        gain: gain(),
        loop: true,
        onEnd: () => giveWay(new Error("The sound broke off")),
      });
      if (mine !== attempt) return started.stop();
      cancelWait();
      playback = started;
      ramp();
      onPlaying();
    } catch (error) {
      giveWay(error);
    }
  }

  function begin(source: SoundSource) {
    work.track(play(source), "ringing.sound");
  }

  begin(alert.sound);
  return { isPlaying: () => playback !== null, stop: abandon };
}
