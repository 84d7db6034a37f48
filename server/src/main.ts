import { startServer } from "./app.ts";
import { readConfig } from "./config.ts";
import { createStoreChecker } from "./purchases/stores.ts";

try {
  const server = await startServer({
    ...readConfig(process.env),
    now: Date.now,
    checkReceipt: await createStoreChecker(process.env),
  });
  // Not `once`: npm passes on a signal that the terminal has already sent.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, server.close);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The server could not start: ${message || code}`);
  process.exitCode = 1;
}
