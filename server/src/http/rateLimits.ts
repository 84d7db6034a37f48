import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { Refusal } from "@social-clock/contract";
import type { FastifyInstance, FastifyRequest } from "fastify";

export const rateWindowMs = 10 * 60_000;

/** Calls allowed in each window. Those by address leave room for 100 people behind one. */
export const defaultRateLimits = {
  registrationsPerAddress: 500,
  wrongCodesPerAddress: 200,
  wrongCodesPerProfile: 20,
  writesPerDevice: 3000,
  uploadsPerDevice: 60,
};
export type RateLimits = typeof defaultRateLimits;

export class RateLimited extends Refusal {
  readonly retryAfterSec: number;

  constructor(what: string, waitMs: number) {
    const seconds = Math.ceil(waitMs / 1000);
    super("rate_limited", `Too many ${what}. Try again in ${seconds} s.`);
    this.retryAfterSec = seconds;
  }
}

/** An IPv6 caller counts as its /64. */
export function addressOf(request: FastifyRequest): string {
  // A socket that has already closed has no address.
  return normalizeIP(request.ip ?? "");
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S{1,100})$/i.exec(
    request.headers.authorization ?? "",
  )?.[1];
}

/** Each instance counts these for itself. Wrong invite codes are counted in the database. */
export async function limitRates(
  app: FastifyInstance,
  limits: RateLimits,
): Promise<void> {
  await app.register(rateLimit, { global: false });

  function hook(what: string, max: number, keyGenerator: typeof addressOf) {
    const options = {
      max,
      keyGenerator,
      timeWindow: rateWindowMs,
      cache: 50_000,
    };
    const count = app.createRateLimit(options);
    return async (request: FastifyRequest) => {
      const usage = await count(request);
      if (!usage.isAllowed && usage.isExceeded) {
        throw new RateLimited(what, usage.ttl);
      }
    };
  }
  const device = (request: FastifyRequest) =>
    bearerToken(request) ?? addressOf(request);
  const writes = hook("changes", limits.writesPerDevice, device);
  const special = new Map([
    [
      "register",
      hook("registrations", limits.registrationsPerAddress, addressOf),
    ],
    ["uploadSound", hook("uploads", limits.uploadsPerDevice, device)],
  ]);

  app.addHook("onRoute", (route) => {
    const name = route.config?.name;
    if (!name || name === "sync" || route.method === "GET") return;
    route.onRequest = [
      special.get(name) ?? writes,
      route.onRequest ?? [],
    ].flat();
  });
}
