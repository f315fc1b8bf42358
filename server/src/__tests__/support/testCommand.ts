import type { Command } from '../../cli/command';
import type { TestServer } from './testServer';

/** Runs an operator's command on that server's database, and gives the lines that it printed. */
export async function outputOf({ services }: TestServer, command: Command, ...args: string[]) {
  const lines: string[] = [];
  await command.run(services, args, { print: (line) => lines.push(line), progress: () => {} });
  return lines;
}
