import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { TestClient, TestMember } from './support/testClient';
import { TestClock } from './support/testClock';
import { createEmbeddedDatabase, createTestDatabase } from './support/testDatabase';
import { buildProgram, runProgram } from './support/testProgram';
import { newShopRequest } from './support/testServer';

const KILL_ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);

beforeAll(buildProgram);

async function freshSettings(create = createTestDatabase) {
  const database = await create();
  onTestFinished(database.remove);
  return database.env;
}

async function signUp(url) {
  const clock = new TestClock();
  const session = await new TestClient(url, clock).ok(
    'POST',
    '/auth/create-shop',
    newShopRequest(),
  );
  return new TestMember(url, clock, session);
}

describe('a start that cannot work ends with one line of advice', () => {
  async function expectRefusal(env, advice) {
    const { code, stdout, stderr } = await runProgram(env).ended;
    expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(advice)]);
  }

  test('a bad setting', async () => {
    await expectRefusal({ ...(await freshSettings()), PORT: 'eighty' }, 'Set PORT to');
  });

  test('a data folder that is a file', async () => {
    const env = await freshSettings();
    const file = join(env.DATA_DIR, 'notes.txt');
    await writeFile(file, '');

    await expectRefusal({ ...env, DATA_DIR: file }, 'Set DATA_DIR to');
  });

  test('a busy port', async () => {
    const holder = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => void holder.close());
    await once(holder, 'listening');
    const PORT = String(holder.address().port);

    await expectRefusal({ ...(await freshSettings()), PORT }, `Port ${PORT} is in use`);
  });

  test('a data folder that another server holds, which goes on unharmed', async () => {
    const env = await freshSettings(createEmbeddedDatabase);
    const url = await runProgram(env).ready();

    await expectRefusal(env, `Another process is using the data folder ${env.DATA_DIR}`);

    expect((await fetch(`${url}/health`)).status).toBe(200);
    expect(await readdir(env.DATA_DIR)).toContain('database.lock');
  });
});

test.each(['SIGTERM', 'SIGINT'])('%s stops it cleanly with a stream open', async (signal) => {
  const env = await freshSettings();
  const program = runProgram(env);
  const admin = await signUp(await program.ready());
  const stream = await admin.openStream();
  await stream.next('snapshot');

  const { code, stdout, stderr } = await program.stop(signal);
  await stream.ended;

  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  expect(stdout).toContain('"msg":"Stopped"');
  expect(stdout).not.toContain('"level":"error"');
  expect(await readdir(env.DATA_DIR)).not.toContain('database.lock');
});

/** Sends pings until the server goes away, noting each that it acknowledged. */
async function sendUntilCutOff(technician, shiftId, acknowledged, nextPing) {
  for (;;) {
    const ping = nextPing();
    const receipt = await technician.sendPings(shiftId, [ping]).catch((error) => {
      // fetch reports a dead connection as a TypeError. Anything else is a wrong reply.
      if (!(error instanceof TypeError)) throw error;
    });
    if (!receipt) return;
    expect(receipt.results).toEqual([{ id: ping.id, outcome: 'stored' }]);
    acknowledged.push(ping);
  }
}

test(
  'kill -9 under load loses nothing that was acknowledged, and the restart needs no help',
  { timeout: (KILL_ROUNDS + 1) * 60_000 },
  async () => {
    const env = { ...(await freshSettings()), PING_REQUESTS_PER_MINUTE: '1000000' };
    let program = runProgram(env);
    const admin = await signUp(await program.ready());
    let technician = await admin.addStaff('technician');
    let time = Date.now() - 10 * 3_600_000;
    const shift = await technician.startShift(new Date(time).toISOString());
    const nextPing = () => ({ id: randomUUID(), at: new Date((time += 1000)).toISOString() });

    for (let round = 0; round < KILL_ROUNDS; round++) {
      const acknowledged = [];
      const senders = Array.from({ length: 8 }, () =>
        sendUntilCutOff(technician, shift.id, acknowledged, nextPing),
      );
      await vi.waitUntil(() => acknowledged.length >= 100, { timeout: 30_000, interval: 5 });
      await Promise.all([program.stop('SIGKILL'), ...senders]);

      program = runProgram(env);
      technician = technician.through(await program.ready());
      const { results } = await technician.sendPings(shift.id, acknowledged);
      expect(results).toEqual(acknowledged.map(({ id }) => ({ id, outcome: 'duplicate' })));
    }
  },
);
