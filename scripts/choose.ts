import { StepFailed } from './programs';

/** Checks names from the command line against the keys of `choices`. */
export function choose<Name extends string>(
  typed: string[],
  choices: Record<Name, unknown>,
): Name[] {
  const unknown = typed.find((name) => !Object.hasOwn(choices, name));
  if (unknown === undefined) return typed as Name[];
  throw new StepFailed(`"${unknown}" is not one of: ${Object.keys(choices).join(', ')}.`);
}
