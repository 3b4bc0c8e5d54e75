import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import {
  createContext,
  serveSockets,
  socketRealtime,
  type Context,
} from "@edgeball/api";
import type { Dependencies } from "@edgeball/api/context";
import { nameFieldsInErrors } from "@edgeball/contract/errors";

import { CommandError } from "./command";
import { connect } from "./database";
import { drain } from "./http/drain";
import { createListener } from "./http/listener";
import { joinSocketCluster } from "./socket-cluster";

export interface ServerOptions extends Dependencies {
  databaseUrl: string;
  port: number;
  host?: string;
  trustedProxies: number;
  /** Lets an entry point serve routes of its own in front of the server's. */
  extend?: (listener: RequestListener, context: Context) => RequestListener;
}

export interface RunningServer {
  port: number;
  context: Context;
  stop(): Promise<void>;
}

export async function startServer({
  databaseUrl,
  port,
  host,
  trustedProxies,
  extend,
  ...dependencies
}: ServerOptions): Promise<RunningServer> {
  const { log } = dependencies;
  nameFieldsInErrors();

  const pool = connect(databaseUrl, 10, log);
  const ratePool = connect(databaseUrl, 3, log);
  const { io, leave } = await joinSocketCluster(databaseUrl, log);
  const context = createContext(dependencies, {
    pool,
    ratePool,
    realtime: socketRealtime(io),
  });
  serveSockets(io, context);

  const listener = createListener(context, trustedProxies);
  const http = createServer(extend?.(listener, context) ?? listener);
  // Longer than a proxy's usual minute, so that it never sends a request down a closing connection.
  http.keepAliveTimeout = 65_000;
  io.attach(http);
  await once(http.listen(port, host), "listening").catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new CommandError(
        `Can't listen on port ${port} (${code}). Stop what uses it, or set PORT.`,
      );
    },
  );

  return {
    port: (http.address() as AddressInfo).port,
    context,
    async stop() {
      await drain(http, io.close());
      await Promise.all([pool.end(), ratePool.end()]);
      // Last, so that the other processes hear of everything that was committed.
      await leave();
    },
  };
}
