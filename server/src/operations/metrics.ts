import { fastify, type FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";

import type { FeedStatus } from "../feed/serveFeed.ts";

/** A server of its own, so that no proxy rule can make the metrics public by mistake. */
export function createMetricsServer(
  app: FastifyInstance,
  feed: FeedStatus,
): FastifyInstance {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const requests = new Histogram({
    name: "http_request_duration_seconds",
    help: "Time to answer a request",
    labelNames: ["route", "status"],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.25, 1, 5],
    registers,
  });
  const sockets = new Gauge({
    name: "feed_sockets",
    help: "Open WebSockets",
    registers,
  });
  const listening = new Gauge({
    name: "feed_listening",
    help: "1 while the feed hears the database",
    registers,
  });

  app.addHook("onResponse", ({ routeOptions }, reply, done) => {
    const route = routeOptions.config.name ?? routeOptions.url ?? "unknown";
    requests.observe(
      { route, status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const server = fastify();
  server.get("/metrics", (_request, reply) => {
    sockets.set(feed.socketCount());
    listening.set(Number(feed.connected()));
    reply.type(registry.contentType);
    return registry.metrics();
  });
  app.addHook("onClose", () => server.close());
  return server;
}
