interface Waiting<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets many callers share one trip to the database. One group is in flight at a time, and the next
 * takes all that queued meanwhile, so a lone caller waits for nothing. `run` gives one output for
 * each input, in order.
 */
export function inGroups<Input, Output>(
  maxGroupSize: number,
  run: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = [];
  let isRunning = false;

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      const group = queue.splice(0, maxGroupSize);
      try {
        const outputs = await run(group.map(({ input }) => input));
        outputs.forEach((output, index) => group[index]?.resolve(output));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    isRunning = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (isRunning) return;
      isRunning = true;
      // Requests that have arrived already join the group, and do not each start one.
      setImmediate(() => void drain());
    });
}
