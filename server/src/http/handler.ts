import type {
  RouteName,
  RouteOutput,
  RouteRequest,
} from "@social-clock/contract";

import type { Database } from "../database/tables.ts";
import type { Write } from "../groups/groupEdit.ts";
import { authenticate, type Call } from "./call.ts";
import type { Caller } from "./caller.ts";
import { transact } from "./transact.ts";

/** A handler gives its reply, or a string that is the reply's JSON. */
export type Handler<Name extends RouteName> = (
  input: RouteRequest<Name>,
  call: Call,
) => Promise<RouteOutput<Name> | string>;

export type Handlers = { [Name in RouteName]: Handler<Name> };

export interface Read {
  db: Database;
  now: number;
  caller: Caller;
}

export function reading<Input, Output>(
  run: (input: Input, read: Read) => Promise<Output>,
) {
  return async (input: Input, call: Call): Promise<Output> => {
    const caller = await authenticate(call);
    return run(input, { db: call.context.db, now: call.now, caller });
  };
}

export function writing<Input, Output>(
  run: (input: Input, write: Write) => Promise<Output>,
) {
  return (input: Input, call: Call): Promise<Output> =>
    transact(call, (write) => run(input, write));
}
