import type { Connect } from "../phone/radio";
import type { VirtualTime } from "../phone/virtualTime";
import type { ServerWrite } from "./oracle/trace";

/** What all phones of one scenario share. */
export interface Environment {
  time: VirtualTime;
  /** Reaches the backend without latency or faults. */
  connect: Connect;
  serverWrites: ServerWrite[];
  /** Increments a counter of the run's summary. */
  count(name: string): void;
}
