import {
  isRefusal,
  limits,
  Refusal,
  type RefusalBody,
} from "@social-clock/contract";
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from "fastify";
import pg from "pg";

import { RateLimited } from "./rateLimits.ts";

const uniqueIds = ["records_unique_id", "sound_files_pkey"];

function asRefusal(error: FastifyError): Refusal {
  const { code, statusCode = 500, message } = error;
  if (code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    const most = limits.requestBytes / 1024;
    return new Refusal(
      "request_too_large",
      `A request holds at most ${most} kB.`,
    );
  }
  if (code === "FST_ERR_CTP_INVALID_MEDIA_TYPE") {
    const field = "Content-Type";
    return new Refusal(
      "invalid",
      `${field}: is not one that this route takes`,
      field,
    );
  }
  if (statusCode < 500) return new Refusal("invalid", message);
  // Two groups took one id in the same moment.
  if (
    error instanceof pg.DatabaseError &&
    uniqueIds.includes(error.constraint ?? "")
  ) {
    return new Refusal("id_taken", "That id is already in use.", "id");
  }
  return new Refusal("internal", "Something went wrong on the server.");
}

/** For the log. It leaves out a database error's `detail`, which quotes the row. */
export function describeError(error: Error) {
  const { name, message, stack = "" } = error;
  return {
    type: name,
    message,
    stack,
    code: (error as { code?: string }).code,
  };
}

export function sendRefusal(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = isRefusal(error) ? error : asRefusal(error as FastifyError);
  const { status, code, message, field, cause } = refusal;
  if (status >= 500) {
    const route = request.routeOptions.url;
    request.log.error({ err: cause ?? error, route }, message);
  }
  if (refusal instanceof RateLimited)
    reply.header("retry-after", refusal.retryAfterSec);
  reply.code(status).send({ code, message, field } satisfies RefusalBody);
}

/** Every failure is answered with a `RefusalBody`. */
export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found", "No such route. See /openapi.json.");
  });
}
