import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@service-tracking/domain/common/time';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operatorError';
import type { ChannelListener, Connection } from './connection';

const RELISTEN_DELAY_MS = SECOND / 2;
const LISTENER_PROBE_MS = 10 * SECOND;

export async function openPostgres(connectionString: string, log: Logger): Promise<Connection> {
  const config = { connectionString, connectionTimeoutMillis: 5 * SECOND, keepAlive: true };
  const pool = new pg.Pool(config);
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  await pool.query('select 1').catch((error: Error & { code?: string }) => {
    const cause = error.message || error.code;
    throw new OperatorError(`Cannot use PostgreSQL (${cause}). Start it, or correct DATABASE_URL.`);
  });

  const closing = new AbortController();
  let listening: pg.Client | null = null;

  async function listen(channel: string, listener: ChannelListener): Promise<void> {
    const client = new pg.Client({ ...config, query_timeout: LISTENER_PROBE_MS });
    const drop = (): void => void client.end();
    client.on('error', drop);
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      closing.signal.throwIfAborted();
    } catch (error) {
      drop();
      throw error;
    }

    listening = client;
    // A connection that only listens would never notice that the other end has gone.
    const probe = setInterval(() => client.query('select 1').catch(drop), LISTENER_PROBE_MS);
    client.once('end', () => {
      clearInterval(probe);
      listening = null;
      listener.onInterrupted();
      void listenAgain(channel, listener);
    });
  }

  async function listenAgain(channel: string, listener: ChannelListener): Promise<void> {
    while (!closing.signal.aborted && !listening) {
      await sleep(RELISTEN_DELAY_MS, null, { signal: closing.signal })
        .then(() => listen(channel, listener))
        .catch((err: unknown) => log.debug({ err }, 'Cannot listen for changes yet'));
    }
  }

  return {
    pool,
    listen,
    isListening: () => listening !== null,
    async close() {
      closing.abort();
      await Promise.all([listening?.end(), pool.end()]);
    },
  };
}
