import { systemClock } from '../common/clock';
import { createLog } from '../log';
import { openServices } from '../openServices';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import type { Command, Terminal } from './command';
import { commands } from './commands';

const terminal: Terminal = { print: console.log, progress: console.error };

const usageOf = ({ name, parameters }: Command): string => [name, ...parameters].join(' ');

function printHelp(): void {
  terminal.print('With no arguments, serves the API and the web app. Commands:');
  for (const command of commands)
    terminal.print(`  ${usageOf(command).padEnd(26)}${command.summary}`);
}

export async function runCommand([name, ...args]: string[]): Promise<void> {
  if (name === 'help' || name === '--help' || name === '-h') return printHelp();
  const command = commands.find((each) => each.name === name);
  if (!command) throw new OperatorError(`There is no command "${name}". Run "help" for a list.`);
  if (args.length !== command.parameters.length)
    throw new OperatorError(`Usage: ${usageOf(command)}`);

  const log = createLog('warn', process.stderr);
  const { services, connection } = await openServices(readSettings(process.env), systemClock, log);
  await command.run(services, args, terminal).finally(() => connection.close());
}
