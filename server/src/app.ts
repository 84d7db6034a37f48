import { limits } from "@social-clock/contract";
import { fastify, LogController, type LogLevel } from "fastify";

import { createContext, type ReceiptChecker } from "./context.ts";
import { connect } from "./database/connect.ts";
import { migrate } from "./database/migrate.ts";
import { serveFeed } from "./feed/serveFeed.ts";
import { handlers } from "./handlers.ts";
import { answerErrors, describeError, sendRefusal } from "./http/errors.ts";
import { serveOpenApi } from "./http/openapi.ts";
import { limitRates, type RateLimits } from "./http/rateLimits.ts";
import { acceptEmptyJson, serveRoutes } from "./http/serve.ts";
import { drain } from "./operations/drain.ts";
import { serveHealth } from "./operations/health.ts";
import { createMetricsServer } from "./operations/metrics.ts";
import { keepPruning } from "./operations/pruning.ts";
import { serveAudio } from "./sounds/serveAudio.ts";

interface Address {
  host: string;
  port: number;
}

export interface ServerOptions extends Address {
  databaseUrl: string;
  poolSize: number;
  now: () => number;
  checkReceipt: ReceiptChecker;
  rateLimits: RateLimits;
  logLevel: LogLevel;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  metrics?: Address;
}

export interface RunningServer {
  url: string;
  metricsUrl: string | undefined;
  prune(): Promise<void>;
  /** Finishes the requests under way first. */
  close(): Promise<void>;
}

/** Migrates the database, then serves the API and the feed. */
export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { databaseUrl, host, port, metrics } = options;
  await migrate(databaseUrl);

  const app = fastify({
    logger: { level: options.logLevel, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.requestBytes,
    requestTimeout: 120_000,
    trustProxy: options.trustProxy,
    exposeHeadRoutes: false,
    // The contract judges an overlong id, so that the refusal names the field.
    routerOptions: { maxParamLength: limits.requestBytes },
    // Its own 503 is not a `RefusalBody`, and the pool is open until the last request ends.
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  });
  const db = connect(databaseUrl, options.poolSize);
  app.addHook("onClose", () => db.destroy());
  const context = createContext(db, options);

  try {
    answerErrors(app);
    acceptEmptyJson(app);
    const feed = await serveFeed(app, db, databaseUrl);
    const metricsUrl =
      metrics && (await createMetricsServer(app, feed).listen(metrics));
    const prune = keepPruning(app, context);
    await limitRates(app, options.rateLimits);
    await serveOpenApi(app);
    serveHealth(app, db, feed);
    serveRoutes(app, context, handlers);
    await app.register(serveAudio, { context });
    const url = await app.listen({ host, port });
    return { url, metricsUrl, prune, close: () => drain(app) };
  } catch (error) {
    await app.close();
    throw error;
  }
}
