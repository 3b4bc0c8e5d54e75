import { existsSync } from "node:fs";

import { SettingsError } from "@edgeball/env";

/** The process's environment, over that of a .env file in the working directory. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(".env")) process.loadEnvFile();
  return process.env;
}

/** A mistake that the operator can mend, told in one line with no stack trace. */
export class CommandError extends Error {}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof CommandError || error instanceof SettingsError))
      throw error;
    console.error(error.message);
    process.exit(1);
  }
}
