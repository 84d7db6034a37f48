import { once } from "node:events";
import { connect, createServer } from "node:net";

import pg from "pg";

/** A loopback relay to the database, so that a test can cut it off without restarting it. */
export async function relayTo(t, databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith("/")
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let open = true;
  const server = createServer((near) => {
    if (!open) return near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.on("data", (data) => to.write(data));
      from.on("error", () => to.destroy());
      from.on("close", () => sockets.delete(from) && to.end());
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(databaseUrl);
  url.searchParams.set("host", "127.0.0.1");
  url.searchParams.set("port", server.address().port);
  const relay = {
    url: String(url),
    cut() {
      open = false;
      sockets.forEach((socket) => socket.destroy());
    },
    mend() {
      open = true;
    },
    /** The present connections stay open, and carry nothing more. */
    silence: () =>
      sockets.forEach((socket) => socket.removeAllListeners("data")),
  };
  t.after(() => {
    relay.cut();
    server.close();
  });
  return relay;
}
