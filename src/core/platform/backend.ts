import type {
  PushMessage,
  Receipt,
  RouteInput,
  RouteName,
  RouteOutput,
  Sound,
} from "@social-clock/contract";

import type { LocalFile } from "./files";

export interface CallOptions {
  token?: string;
  idempotencyKey?: string;
}

/** A call rejects with a `Refusal` when the backend said no, and with any other error when it was not heard from. */
export interface Backend {
  call<Name extends RouteName>(
    route: Name,
    input: RouteInput<Name>,
    options?: CallOptions,
  ): Promise<RouteOutput<Name>>;
  uploadSound(
    input: { groupId: string; id: string; name: string; file: LocalFile },
    options: { token: string; onProgress?: (fraction: number) => void },
  ): Promise<Sound>;
  /** Leaves a whole file at `toPath`, or none. */
  downloadSound(
    input: { id: string; toPath: string },
    options: { token: string },
  ): Promise<void>;
}

/** It reads the session from the keystore, and reconnects by itself until it is unregistered. */
export interface PushChannel {
  /** Gives the device's id, which the server stores as the push token. It waits for no network. */
  register(): Promise<string>;
  /** Each connection begins with a "sync" message. Returns the way to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

export type PurchaseResult =
  | { outcome: "paid"; receipt: Receipt }
  | { outcome: "cancelled" | "pending" | "none" };

/** Calls reject when the store cannot be reached. */
export interface Billing {
  /** In the buyer's currency, as the store prints it. */
  price(): Promise<string>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Whether this phone's store account owns the purchase. The server says which profile has it. */
  isSupporter(): Promise<boolean>;
  /** A paid purchase that has not been finished, such as a pending one that went through later. */
  unfinished(): Promise<Receipt | null>;
  /** Tells the store that the server has recorded the purchase. */
  finish(receipt: Receipt): Promise<void>;
}
