import { contract } from "@edgeball/contract";
import { clientEvents } from "@edgeball/contract/socket";
import { asDb } from "@edgeball/db";

const routes = Object.entries(contract).flatMap(([resource, procedures]) =>
  Object.entries(procedures).map(([verb, procedure]) => {
    const { route, inputSchema } = procedure["~orpc"];
    const { method, path } = route;
    return { name: `${resource}.${verb}`, schema: inputSchema, method, path };
  }),
);

const events = Object.entries(clientEvents).map(([name, schema]) => ({
  name,
  schema,
  isEvent: true,
}));

/** Every route and socket event of the contract. */
export const OPERATIONS = [...routes, ...events];

const asText = (value) =>
  typeof value === "string" ? value : (JSON.stringify(value) ?? "");

// encodeURIComponent refuses a lone surrogate, so its bytes are written by hand.
const inUrl = (value) =>
  asText(value).split("\ud800").map(encodeURIComponent).join("%ED%A0%80");

function asQuery(name, value) {
  if (value === undefined) return [];
  if (typeof value !== "object" || !value) return [`${name}=${inUrl(value)}`];
  return Object.entries(value).flatMap(([key, inner]) =>
    asQuery(name ? `${name}[${key}]` : key, inner),
  );
}

function asBody(fields) {
  if (!(fields.file instanceof Blob)) return JSON.stringify(fields);
  const form = new FormData();
  form.set("file", fields.file);
  return form;
}

/** Not through the typed client, which would refuse or repair much of what a test wants to send. */
async function overHttp(world, { method, path }, token, input, rawBody) {
  const filled = path.replace(/\{(\w+)\}/g, (_, name) => inUrl(input[name]));
  const fields = Object.fromEntries(
    Object.entries(input).filter(([name]) => !path.includes(`{${name}}`)),
  );
  const isRead = method === "GET";
  const query = isRead ? `?${asQuery("", fields).join("&")}` : "";
  const body = isRead ? undefined : (rawBody ?? asBody(fields));
  const response = await fetch(`${world.url}/api${filled}${query}`, {
    method,
    body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(typeof body === "string" && { "content-type": "application/json" }),
      "idempotency-key": crypto.randomUUID(),
    },
  });
  const text = await response.text();
  const code = /"code":"(\w+)"/.exec(text)?.[1] ?? `HTTP ${response.status}`;
  return { outcome: response.ok ? "OK" : code, text };
}

/**
 * From here on the server works in one transaction, which is undone after each `attempt`, so all
 * of them meet the same data. Make one at a time, and `release` before the world stops.
 */
export async function startAttempts(world) {
  const connection = await world.ctx.db.$client.connect();
  await connection.query("begin; savepoint untouched");
  const db = Object.assign(asDb(connection), {
    transaction: (work) => work(db),
  });
  world.ctx.db = db;

  const sockets = new Map();
  async function socketOf(token) {
    if (!sockets.get(token)?.connected)
      sockets.set(token, await world.socket(token));
    return sockets.get(token);
  }

  async function overSocket({ name }, token, input) {
    const answer = await socketOf(token)
      .then((socket) => socket.emitWithAck(name, input))
      .catch(({ data }) => ({ error: data ?? { code: "DISCONNECTED" } }));
    return {
      outcome: answer.error?.code ?? "OK",
      text: JSON.stringify(answer),
    };
  }

  return {
    socketOf,
    /** Gives the answer's `text`, and its `outcome`: "OK" or the error's code. */
    attempt: (operation, ...call) =>
      (operation.isEvent
        ? overSocket(operation, ...call)
        : overHttp(world, operation, ...call)
      ).finally(() => connection.query("rollback to untouched")),
    release: () => connection.release(true),
  };
}
