import type { Logger } from "pino";

import { asDb, type Db, type Pool } from "@edgeball/db";

import type { CodeSender } from "./ports/code-sender";
import type { IdentityProviders } from "./ports/identity";
import type { PushSender, PushVendor } from "./ports/push";
import type { Realtime } from "./ports/realtime";
import { selectDevices } from "./repositories/devices";
import type { Account, Viewer } from "./repositories/sessions";
import { createAuth, type Auth } from "./services/auth/better-auth";
import { createLimiter, type Limiter, type Rates } from "./services/rates";

/** Who runs this server, as the public texts name them. */
export interface Operator {
  name?: string;
  email: string;
}

/** What an entry point hands in. */
export interface Dependencies {
  now: () => Date;
  codeSender: CodeSender;
  pushVendor?: PushVendor;
  identity?: IdentityProviders;
  operator?: Operator;
  secret: string;
  publicUrl: string;
  rates: Rates;
  log: Logger;
}

interface Connections {
  pool: Pool;
  /** A rate is spent outside the caller's transaction, so it must not wait for the same pool. */
  ratePool: Pool;
  realtime: Realtime;
}

/** The first argument of every service. */
export interface Context extends Dependencies {
  db: Db;
  auth: Auth;
  limiter: Limiter;
  realtime: Realtime;
  push?: PushSender;
  /** Inside a transaction: what to do once it has committed. */
  heldEffects?: (() => void)[];
}

export interface AccountContext extends Context {
  account: Account;
}

export interface PlayerContext extends Context {
  viewer: Viewer;
}

export function createContext(
  dependencies: Dependencies,
  { pool, ratePool, realtime }: Connections,
): Context {
  const db = asDb(pool);
  return {
    ...dependencies,
    db,
    realtime,
    auth: createAuth(db, dependencies),
    limiter: createLimiter(ratePool, dependencies.rates, dependencies.secret),
    push: dependencies.pushVendor?.((profileId) =>
      selectDevices(db, profileId),
    ),
  };
}
