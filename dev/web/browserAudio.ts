import type { AudioOutput } from "../phone/speaker";

const builtinUrls = import.meta.glob<string>("../../assets/sounds/*.wav", {
  query: "?url",
  import: "default",
  eager: true,
});

/** Plays through an audio element in the page, where a test can see that it really runs. */
export const browserAudio: AudioOutput = (
  sound,
  { volume, gain, loop, onEnd },
) => {
  const audio = new Audio(
    typeof sound === "string"
      ? builtinUrls[`../../assets/sounds/${sound}.wav`]
      : URL.createObjectURL(new Blob([Uint8Array.from(sound)])),
  );
  const setGain = (level: number) => (audio.volume = (level * volume) / 100);

  // A browser stays silent until the page has been clicked once.
  function play() {
    if (audio.isConnected)
      audio
        .play()
        .catch(() =>
          window.parent.addEventListener("click", play, { once: true }),
        );
  }

  Object.assign(audio, { loop, onended: onEnd, onerror: onEnd });
  setGain(gain);
  document.body.append(audio);
  play();

  return {
    setGain,
    stop() {
      audio.onerror = null;
      audio.pause();
      audio.remove();
      URL.revokeObjectURL(audio.src);
    },
  };
};
