import {
  parseRequest,
  Refusal,
  type RouteName,
  routes,
} from "@social-clock/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";
import * as v from "valibot";

import type { Context } from "../context.ts";
import { digest } from "../profiles/secrets.ts";
import { allRoutes, type AnyRouteName, type Call } from "./call.ts";
import type { Handlers } from "./handler.ts";
import { addressOf, bearerToken } from "./rateLimits.ts";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The route's name in the contract. */
    name?: AnyRouteName;
  }
}

export const WriteHeaders = v.object({
  "Idempotency-Key": v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[!-~]{1,200}$/, "must be 1 to 200 visible ASCII characters"),
    ),
  ),
});

export function routeOptions(name: AnyRouteName) {
  const { method, path } = allRoutes[name];
  return { method, url: path, config: { name } };
}

export function callOf(
  context: Context,
  route: AnyRouteName,
  request: FastifyRequest,
): Call {
  const token = bearerToken(request);
  const headers = parseRequest(WriteHeaders, {
    "Idempotency-Key": request.headers["idempotency-key"],
  });
  return {
    context,
    route,
    now: context.now(),
    get address() {
      return addressOf(request);
    },
    tokenHash: token ? digest(token) : undefined,
    idempotencyKey: headers["Idempotency-Key"],
  };
}

function fieldsOf({ method, query, body, params }: FastifyRequest): object {
  const fields = method === "GET" || method === "DELETE" ? query : (body ?? {});
  if (typeof fields !== "object" || Array.isArray(fields)) {
    throw new Refusal("invalid", "request: must be a JSON object");
  }
  return { ...fields, ...(params as object) };
}

/** Clients often name JSON as the type of a call that has no body. */
export function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body === "") done(null, {});
      else parse(request, body, done);
    },
  );
}

export function serveRoutes(
  app: FastifyInstance,
  context: Context,
  handlers: Handlers,
): void {
  function serve<Name extends RouteName>(name: Name) {
    app.route({
      ...routeOptions(name),
      handler(request, reply) {
        const schema: (typeof routes)[Name]["input"] = routes[name].input;
        const input = parseRequest(schema, fieldsOf(request));
        reply.type("application/json; charset=utf-8");
        if (request.method === "GET") reply.header("cache-control", "no-store");
        return handlers[name](input, callOf(context, name, request));
      },
    });
  }
  (Object.keys(handlers) as RouteName[]).forEach(serve);
}
