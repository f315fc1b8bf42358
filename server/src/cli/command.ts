import type { Services } from '../features/services';

export interface Terminal {
  /** A line of the command's result. */
  print: (line: string) => void;
  /** A line that only says how far the command has come. */
  progress: (line: string) => void;
}

/** Something that the operator runs. It throws an OperatorError to refuse. */
export interface Command {
  name: string;
  /** The names of its arguments, all of which are required. */
  parameters: string[];
  summary: string;
  run: (services: Services, args: string[], terminal: Terminal) => Promise<void>;
}
