import Config from "react-native-config";

/** The server's address, from `.env`. Tokens travel to it, so only a debug build may use http. */
export function readServerUrl(debugBuild: boolean): string {
  const url = (Config.SERVER_URL ?? "").trim().replace(/\/+$/, "");
  const allowed = debugBuild ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i;
  if (!allowed.test(url))
    throw new Error("Set SERVER_URL in .env to the server's https address");
  return url;
}
