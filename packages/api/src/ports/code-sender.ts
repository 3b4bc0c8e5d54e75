export interface CodeSender {
  /** Rejects when the code could not be handed on. */
  send(email: string, code: string): Promise<void>;
}
