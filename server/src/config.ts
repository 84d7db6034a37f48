import { whole } from "@social-clock/contract";
import * as v from "valibot";

import type { ServerOptions } from "./app.ts";
import { defaultRateLimits } from "./http/rateLimits.ts";

function number(min: number, max: number) {
  return v.pipe(v.string(), v.transform(Number), whole(min, max));
}

function rate(fallback: number) {
  return v.optional(number(1, 1e9), String(fallback));
}

const postgresAddress =
  "must be PostgreSQL's address, such as postgres://user:password@host:5432/name";

const Environment = v.object({
  DATABASE_URL: v.pipe(
    v.optional(v.string(), ""),
    v.regex(/^postgres(ql)?:\/\//, postgresAddress),
  ),
  DATABASE_POOL_SIZE: v.optional(number(1, 1000), "10"),
  HOST: v.optional(v.string(), "127.0.0.1"),
  PORT: v.optional(number(0, 65_535), "3000"),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^(([\da-f]*[.:][\da-f.:]*(\/\d+)?|loopback|uniquelocal)(\s*,\s*|$))+$/i,
        'must list addresses or ranges, or be "loopback" or "uniquelocal"',
      ),
    ),
  ),
  METRICS_HOST: v.optional(v.string(), "127.0.0.1"),
  METRICS_PORT: v.optional(number(1, 65_535)),
  LOG_LEVEL: v.optional(
    v.pipe(
      v.string(),
      v.toLowerCase(),
      v.picklist(
        ["info", "warn", "error", "silent"],
        "must be info, warn, error or silent",
      ),
    ),
    "info",
  ),
  REGISTRATIONS_PER_ADDRESS: rate(defaultRateLimits.registrationsPerAddress),
  WRONG_CODES_PER_ADDRESS: rate(defaultRateLimits.wrongCodesPerAddress),
  WRONG_CODES_PER_PROFILE: rate(defaultRateLimits.wrongCodesPerProfile),
  WRITES_PER_DEVICE: rate(defaultRateLimits.writesPerDevice),
  UPLOADS_PER_DEVICE: rate(defaultRateLimits.uploadsPerDevice),
});

/** An empty setting counts as unset. The error names each one at fault, and never its value. */
export function readSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = v.safeParse(schema, Object.fromEntries(given), {
    abortPipeEarly: true,
  });
  if (result.success) return result.output;
  throw new Error(
    result.issues
      .map((issue) => `${v.getDotPath(issue)} ${issue.message}`)
      .join("; "),
  );
}

export function readConfig(
  environment: NodeJS.ProcessEnv,
): Omit<ServerOptions, "now" | "checkReceipt"> {
  const env = readSettings(Environment, environment);
  return {
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    host: env.HOST,
    port: env.PORT,
    trustProxy: env.TRUST_PROXY?.match(/[^\s,]+/g) ?? undefined,
    metrics: env.METRICS_PORT
      ? { host: env.METRICS_HOST, port: env.METRICS_PORT }
      : undefined,
    logLevel: env.LOG_LEVEL,
    rateLimits: {
      registrationsPerAddress: env.REGISTRATIONS_PER_ADDRESS,
      wrongCodesPerAddress: env.WRONG_CODES_PER_ADDRESS,
      wrongCodesPerProfile: env.WRONG_CODES_PER_PROFILE,
      writesPerDevice: env.WRITES_PER_DEVICE,
      uploadsPerDevice: env.UPLOADS_PER_DEVICE,
    },
  };
}
