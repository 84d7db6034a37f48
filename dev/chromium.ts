import { existsSync } from "node:fs";
import path from "node:path";

const names = ["chromium", "chromium-browser", "google-chrome"];

/** How Playwright starts the browser that is installed: the one at CHROMIUM_PATH, or else the first on PATH. */
export function chromiumOptions() {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  const onPath = names.flatMap((name) =>
    PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
  );
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(
    (file) => existsSync(file),
  );
  if (!executablePath)
    throw new Error(
      "Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its program.",
    );
  return {
    executablePath,
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--autoplay-policy=no-user-gesture-required",
    ],
  };
}
