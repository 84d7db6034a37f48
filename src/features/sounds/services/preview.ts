import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import { ringingNow } from "../../../core/ringing/selectors";
import { soundSource } from "../../../core/ringing/sounds";
import type { State } from "../../../models/State";

export interface PreviewOptions {
  /** The alarm volume unless given. */
  volume?: number;
  forMs?: number;
}

const mustBeSilent = (state: State) =>
  !state.live.foreground || ringingNow(state).length > 0;

/** Plays one sound at a time, and gives way to anything that rings. */
export function createPreview(
  { store, services, i18n }: Core,
  onChange: (soundId: string | null) => void,
) {
  /** What ends the present preview. */
  let endings: (() => void)[] = [];

  function stop() {
    endings.forEach((end) => end());
    endings = [];
    onChange(null);
  }

  async function play(soundId: string, options: PreviewOptions = {}) {
    stop();
    const state = store.get();
    if (mustBeSilent(state)) return;
    const source = soundSource(state, soundId, services.files);
    if ("builtin" in source && source.builtin !== soundId)
      throw new ExplainedFailure(i18n.t("sounds.failure.absent"));

    const { volume = state.settings.volume, forMs } = options;
    const mine = endings;
    const end = () => mine === endings && stop();
    mine.push(store.subscribe((next) => mustBeSilent(next) && end()));
    if (forMs) mine.push(services.clock.after(forMs, end));
    onChange(soundId);
    try {
      const playback = await services.sound.play(source, {
        volume,
        gain: 1,
        loop: false,
        onEnd: end,
      });
      if (mine === endings) mine.push(playback.stop);
      else playback.stop();
    } catch {
      end();
      throw new ExplainedFailure(i18n.t("sounds.failure.unplayable"));
    }
  }

  return { play, stop };
}
