export interface SendOptions {
  /** The same on every attempt, so that a receiver can tell a repeat. */
  id: string;
  subject: string;
  signal: AbortSignal;
}

/** A send that did not go through. Staff read the message, so it never quotes the other side. */
export class SendError extends Error {}
