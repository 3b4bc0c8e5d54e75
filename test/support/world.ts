import { runOnce } from "graphile-worker";
import { io } from "socket.io-client";

import { sweeps } from "@edgeball/api";
import { toSearchKey } from "@edgeball/api/lib/search-key";
import { rooms } from "@edgeball/api/ports/realtime";
import { authenticate } from "@edgeball/api/services/auth/sessions";
import { STANDARD_RATES } from "@edgeball/api/services/rates";
import { createApiClient } from "@edgeball/contract/client";
import { locations } from "@edgeball/db/schema/locations";
import { createLocalPush } from "@edgeball/dev-server/local-push";
import { createMailbox } from "@edgeball/dev-server/mailbox";
import { signInAs } from "@edgeball/dev-server/test-logins";
import { after, HOUR } from "@edgeball/rules/time";
import { startServer } from "@edgeball/server";
import { connect } from "@edgeball/server/database";
import { createLog } from "@edgeball/server/log";
import { taskList } from "@edgeball/server/worker";
import { workerLogger } from "@edgeball/server/worker-log";

import { KREUZBERG, northOf } from "./places";
import { borrowDatabase } from "./world-database";

const quietly = () => {};

const urlOf = ({ port }) => `http://127.0.0.1:${port}`;

/** The real server on a database of its own, with a clock that tests can move and jobs that run when told. */
export async function createWorld(overrides = {}) {
  const borrowed = overrides.databaseUrl ? null : await borrowDatabase();
  const databaseUrl = borrowed?.url ?? overrides.databaseUrl;

  let clockOffset = 0;
  let players = 0;
  const sockets = [];
  const now = () => new Date(Date.now() + clockOffset);
  const mailbox = createMailbox(quietly);
  const push = createLocalPush(quietly);
  const options = {
    databaseUrl,
    now,
    port: 0,
    host: "127.0.0.1",
    trustedProxies: 0,
    publicUrl: "http://edgeball.test",
    secret: "a secret that protects only the data of one test",
    codeSender: mailbox,
    pushVendor: push.vendor,
    rates: STANDARD_RATES,
    log: createLog("error"),
    ...overrides,
  };
  const server = await startServer(options);
  const ctx = server.context;
  const url = urlOf(server);
  const servers = [server];
  const pool = connect(databaseUrl, 2, ctx.log);
  const sql = async (text, ...values) => (await pool.query(text, values)).rows;
  const client = (token = null) => createApiClient(url, () => token);

  /** A connected socket. `heard(event)` lists the payloads that it has received. */
  async function socket(token, serverUrl = url) {
    const connection = io(serverUrl, {
      auth: { token },
      transports: ["websocket"],
      reconnection: false,
      forceNew: true,
    });
    const events = [];
    sockets.push(connection);
    connection.onAny(
      (event, payload) => event !== "marker" && events.push({ event, payload }),
    );
    await new Promise((resolve, reject) =>
      connection.once("connect", resolve).once("connect_error", reject),
    );
    return Object.assign(connection, {
      events,
      async heard(name) {
        // Events keep their order, so whatever was emitted before this marker arrives before it.
        const { sessionId } = await authenticate(ctx, token);
        ctx.realtime.emit([rooms.session(sessionId)], "marker", {});
        await new Promise((resolve) => connection.once("marker", resolve));
        return events
          .filter(({ event }) => event === name)
          .map(({ payload }) => payload);
      },
    });
  }

  async function player({ rating, home = KREUZBERG, ...profile } = {}) {
    const email = `player${++players}@example.com`;
    const form = {
      displayName: `Player ${players}`,
      level: "intermediate",
      contactPref: "chat_only",
      homePlaceId: home.id,
    };
    const { token } = await signInAs(ctx, email);
    const api = client(token);
    const me = await api.me.create({ ...form, ...profile });
    if (rating)
      await sql("update profiles set rating = $2 where id = $1", me.id, rating);
    return {
      ...me,
      rating: rating ?? me.rating,
      token,
      api,
      socket: () => socket(token),
    };
  }

  async function table({ name = "Böcklerpark", ...facts } = {}) {
    const basics = {
      name,
      searchName: toSearchKey(name),
      kind: "outdoor",
      tableCount: 2,
      status: "approved",
      updatedAt: now(),
    };
    const [row] = await ctx.db
      .insert(locations)
      .values({ ...basics, ...northOf(KREUZBERG, 1), ...facts })
      .returning();
    return row;
  }

  const window = (startsIn = 2 * HOUR, length = HOUR) => {
    const startsAt = after(now(), startsIn);
    return {
      startsAt: startsAt.toISOString(),
      endsAt: after(startsAt, length).toISOString(),
    };
  };

  return {
    url,
    ctx,
    options,
    mailbox,
    push,
    now,
    sql,
    client,
    socket,
    player,
    table,
    window,
    players: (count, profile) =>
      Promise.all(Array.from({ length: count }, () => player(profile))),
    advance: (duration) => void (clockOffset += duration),
    post: async (creator, { locationId, ...fields } = {}) =>
      creator.api.requests.create({
        type: "match",
        locationId: locationId ?? (await table()).id,
        ...window(),
        ...fields,
      }),
    async befriend(a, b) {
      await a.api.friends.add({ profileId: b.id });
      await b.api.friends.add({ profileId: a.id });
    },
    /** The address of one more server on the same database, as a second process would be. */
    async anotherServer() {
      const another = await startServer(options);
      servers.push(another);
      return urlOf(another);
    },
    /** Runs every sweep, then everything queued. */
    async runJobs() {
      for (const sweep of Object.values(sweeps)) await sweep(ctx);
      await runOnce({
        pgPool: pool,
        taskList: taskList(ctx),
        logger: workerLogger(ctx.log),
        noHandleSignals: true,
      });
    },
    async stop() {
      for (const connection of sockets) connection.close();
      await Promise.all([...servers.map(({ stop }) => stop()), pool.end()]);
      await borrowed?.release();
    },
  };
}
