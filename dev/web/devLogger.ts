import { createLogger, type Logger } from "vite";

const closedSocketPattern = /ws proxy (socket )?error:[^]*(ECONNRESET|EPIPE)/;

/** Vite's logger, without the error that its proxy reports when a page closes its WebSocket. */
export function createDevLogger(): Logger {
  const logger = createLogger("warn");
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!closedSocketPattern.test(message)) logError(message, options);
  };
  return logger;
}
