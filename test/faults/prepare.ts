import { buildServer } from "../support/built-server";

/** Global setup. */
export default async function prepare() {
  if (!process.env.DATABASE_URL || !process.env.RESTART_POSTGRES)
    throw new Error(
      "These tests restart PostgreSQL. Set DATABASE_URL to a throw-away cluster, and RESTART_POSTGRES to the shell command that restarts it.",
    );
  await buildServer();
}
