import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A loopback port that passes each connection on to `target()`, and that a test can cut. */
export async function startRelay(target) {
  const open = new Set();
  let isCut = false;
  let cutsAt;

  const server = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(target());
    open.add(near);
    near.on("data", (chunk) => {
      if (!cutsAt || !chunk.includes(cutsAt.words)) return;
      far.destroy();
      near.destroy();
      cutsAt.onCut();
    });
    pipeline(near.setNoDelay(), far.setNoDelay(), near, () =>
      open.delete(near),
    );
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const drop = () => open.forEach((socket) => socket.destroy());
  function cut() {
    isCut = true;
    drop();
  }
  return {
    port: server.address().port,
    /** Ends the open connections. */
    drop,
    /** Also refuses new ones, until it is mended. */
    cut,
    /** Drops any connection at the moment that it sends these words. Resolves at the first. */
    cutAt: (words) => new Promise((onCut) => (cutsAt = { words, onCut })),
    mend() {
      isCut = false;
      cutsAt = undefined;
    },
    stop() {
      cut();
      server.close();
    },
  };
}
