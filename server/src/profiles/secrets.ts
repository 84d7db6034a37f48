import { hash, randomBytes } from "node:crypto";

/** Tokens and recovery secrets are 256 random bits, so a slow hash would add nothing. */
export function digest(text: string): Buffer {
  return hash("sha256", text, "buffer");
}

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}
