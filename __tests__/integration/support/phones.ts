import { WebSocket } from "ws";

import { createHttpBackend } from "../../../clients/httpBackend";
import { createSocketPush } from "../../../clients/socketPush";

/** A simulated phone's `connect` option for a real server. Virtual `time` pauses during each request. */
export function createConnector(serverUrl, time) {
  return ({ keystore, files }) => {
    const backend = createHttpBackend(serverUrl, files);
    return {
      backend: {
        ...backend,
        call: (...args) => time.hold(backend.call(...args)),
      },
      push: createSocketPush(serverUrl, keystore, { WebSocket }),
    };
  };
}
