import {
  type RunningServer,
  type ServerOptions,
  startServer,
} from "../../server/src/app.ts";
import type { RateLimits } from "../../server/src/http/rateLimits.ts";
import { checkLocalReceipt } from "../backend/localReceipts";

export interface DevServerOptions extends Partial<
  Omit<ServerOptions, "rateLimits">
> {
  databaseUrl: string;
  rateLimits?: Partial<RateLimits>;
}

// On virtual time, phones make weeks of calls in seconds.
const unlimited = Number.MAX_SAFE_INTEGER;

/** The real server in this process. It accepts local purchases, and has only the rate limits given. */
export function startDevServer({
  port = 0,
  now = Date.now,
  checkReceipt = checkLocalReceipt,
  logLevel = "error",
  rateLimits,
  ...options
}: DevServerOptions): Promise<RunningServer> {
  return startServer({
    host: "127.0.0.1",
    poolSize: 10,
    ...options,
    port,
    now,
    checkReceipt,
    logLevel,
    rateLimits: {
      registrationsPerAddress: unlimited,
      wrongCodesPerAddress: unlimited,
      wrongCodesPerProfile: unlimited,
      writesPerDevice: unlimited,
      uploadsPerDevice: unlimited,
      ...rateLimits,
    },
  });
}
