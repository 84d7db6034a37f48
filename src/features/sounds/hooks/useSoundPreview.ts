import { useEffect, useMemo, useState } from "react";

import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { useOnScreen } from "../../../hooks/useOnScreen";
import { createPreview, type PreviewOptions } from "../services/preview";

/** A preview that ends when its screen is left. */
export function useSoundPreview() {
  const core = useCore();
  const attempt = useAttempt();
  const onScreen = useOnScreen();
  const [playing, setPlaying] = useState<string | null>(null);
  const { play, stop } = useMemo(() => createPreview(core, setPlaying), [core]);
  useEffect(() => stop, [stop, onScreen]);

  return {
    playing,
    play: (soundId: string, options?: PreviewOptions) =>
      attempt(() => play(soundId, options)),
    stop,
  };
}
