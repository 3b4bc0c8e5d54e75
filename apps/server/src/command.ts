import { SettingsError } from "@edgeball/env";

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
