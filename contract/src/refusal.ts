import * as v from "valibot";

const statuses = {
  invalid: 400,
  not_due: 400,
  unauthorized: 401,
  forbidden: 403,
  wrong_secret: 403,
  not_supporter: 403,
  receipt_refused: 403,
  not_found: 404,
  unknown_code: 404,
  stale_version: 409,
  id_taken: 409,
  owner_must_hand_over: 409,
  purchase_pending: 409,
  group_full: 409,
  too_many_groups: 409,
  too_many_alarms: 409,
  too_many_presets: 409,
  too_many_countdowns: 409,
  too_many_sounds: 409,
  profile_deleted: 410,
  request_too_large: 413,
  sound_too_large: 413,
  sound_too_long: 413,
  sound_format: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof statuses;

/** The body of every reply that is not a success. */
export const RefusalBody = v.object({
  code: v.picklist(Object.keys(statuses) as RefusalCode[]),
  message: v.string(),
  field: v.optional(v.string()),
});
export type RefusalBody = v.InferOutput<typeof RefusalBody>;

/** The backend's own "no". Any other error means that it was not heard from. */
export class Refusal extends Error {
  override readonly name = "Refusal";
  readonly code: RefusalCode;
  readonly status: number;
  readonly field: string | undefined;

  constructor(code: RefusalCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.status = statuses[code];
    this.field = field;
  }
}

/** By name, since `instanceof` fails on an error from another JavaScript realm. */
export function isRefusal(error: unknown): error is Refusal {
  return (error as Error | null | undefined)?.name === "Refusal";
}

/** Parses a request, or throws the 400 that names the field at fault. */
export function parseRequest<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? undefined;
  throw new Refusal(
    "invalid",
    `${field ?? "request"}: ${issue.message}`,
    field,
  );
}
