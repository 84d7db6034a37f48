import { isRefusal, limits, soundFormats } from "@social-clock/contract";
import type { TFunction } from "i18next";

/** A failure whose message is already in the user's words. */
export class ExplainedFailure extends Error {}

/** The device's storage did not take a write. */
export class StorageFailure extends Error {}

/** What went wrong, and what to do about it. */
export function describeFailure(t: TFunction, error: unknown): string {
  if (error instanceof ExplainedFailure) return error.message;
  if (error instanceof StorageFailure) return t("common.failure.storage");
  if (!isRefusal(error)) return t("common.failure.unreachable");
  if (error.code === "forbidden") return t("common.failure.forbidden");
  return t(`common.refusal.${error.code}`, {
    ...limits,
    formats: soundFormats.join(", "),
  });
}
