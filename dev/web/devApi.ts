/** How the pages reach the real server, and the dev command that runs it. */
export const apiPath = "/api";
export const statusPath = "/dev/status";
export const timePath = "/dev/time";

export interface DevStatus {
  /** Why the real server is not running, and what to set. */
  problem: string | null;
}
