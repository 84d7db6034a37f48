import type { FastifyInstance } from "fastify";

const graceMs = 15_000;

/** Closes the app once the requests under way are answered, or their grace is over. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive afterwards.
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), graceMs);
  try {
    await app.close();
  } finally {
    clearInterval(idle);
    clearTimeout(deadline);
  }
}
