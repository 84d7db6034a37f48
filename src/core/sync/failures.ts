import {
  isRefusal,
  type Refusal,
  type RefusalCode,
} from "@social-clock/contract";

/** A call got no reply that can be used: the server was silent, or the phone has changed profile since. */
export class NoAnswer extends Error {
  override readonly name = "NoAnswer";
}

export function isRefusedAs(
  error: unknown,
  code: RefusalCode,
): error is Refusal {
  return isRefusal(error) && error.code === code;
}

/** A "no" to the request itself, which asking again would not change. */
export function isFinalRefusal(error: unknown): error is Refusal {
  const aboutTheCaller: RefusalCode[] = [
    "unauthorized",
    "wrong_secret",
    "profile_deleted",
    "rate_limited",
  ];
  return (
    isRefusal(error) &&
    error.status < 500 &&
    !aboutTheCaller.includes(error.code)
  );
}
