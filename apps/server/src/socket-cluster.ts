import { createAdapter } from "@socket.io/postgres-adapter";
import type { Logger } from "pino";
import { Server } from "socket.io";

import { MAX_JSON_BYTES } from "@edgeball/contract/fields";
import type { Pool } from "@edgeball/db";

import { connect } from "./database";

/** The adapter says nothing when it starts to listen. */
function watchListener(pool: Pool, onListening: () => void): void {
  pool.on("connect", (client) => {
    client.addListener("newListener", (event) => {
      if (event === "notification") client.once("drain", onListening);
    });
  });
}

/** A Socket.IO server that shares its events with every other process, through PostgreSQL. Close it before leaving. */
export async function joinSocketCluster(
  databaseUrl: string,
  log: Logger,
): Promise<{ io: Server; leave(): Promise<void> }> {
  // One connection listens and the other publishes, which keeps events in order.
  const pool = connect(databaseUrl, 2, log);
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    adapter: createAdapter(pool, {
      // At the default, an event of exactly 8000 bytes is lost.
      payloadThreshold: 7900,
      errorHandler: (err) => log.warn({ err }, "socket event not passed on"),
    }),
  });

  await new Promise<void>((resolve) =>
    watchListener(pool, () => {
      // Events were lost while nothing listened. A client that reconnects catches up.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
      resolve();
    }),
  );

  return {
    io,
    async leave() {
      // Queued behind the last events, which an ended pool would drop.
      await pool.query("select").catch(() => undefined);
      await pool.end();
    },
  };
}
