import { once } from "node:events";
import { connect, createServer } from "node:net";

import pg from "pg";

/** A TCP proxy on loopback, with which a test fails connections without stopping `target`. */
export async function startProxy(t, target) {
  const sockets = new Set();
  let isAccepting = true;
  const server = createServer((downstream) => {
    if (!isAccepting) return downstream.destroy();
    const upstream = connect(target);
    for (const [from, to] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      sockets.add(from.setNoDelay());
      from.on("data", (data) => to.write(data));
      from.on("error", () => to.destroy());
      from.on("close", () => sockets.delete(from) && to.end());
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxy = {
    port: server.address().port,
    /** Destroys the open connections and refuses new ones. */
    disable() {
      isAccepting = false;
      sockets.forEach((socket) => socket.destroy());
    },
    enable(newTarget = target) {
      target = newTarget;
      isAccepting = true;
    },
    /** The open connections stay open and forward no more data. */
    discardTraffic: () =>
      sockets.forEach((socket) => socket.removeAllListeners("data")),
  };
  t.after(() => {
    proxy.disable();
    server.close();
  });
  return proxy;
}

export async function startDatabaseProxy(t, databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startProxy(
    t,
    host.startsWith("/")
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set("host", "127.0.0.1");
  url.searchParams.set("port", proxy.port);
  return { ...proxy, url: String(url) };
}
