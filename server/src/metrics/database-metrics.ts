import { subMinutes } from 'date-fns/subMinutes';
import { count, eq, lte, min, sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit';
import { Gauge, type Registry } from 'prom-client';
import { getOnlyRow } from '../db/client.ts';
import { payments } from '../db/schema/payments.ts';
import { mobilitySessions } from '../db/schema/sessions.ts';
import { refunds, statements } from '../db/schema/statements.ts';
import type { AppContext } from '../modules/context.ts';

// Prometheus abandons a scrape after 10 s by default.
const COLLECTION_TIMEOUT_MS = 5000;
const MAX_SYNC_DELAY_MIN = 5;

interface Sample {
  labels?: Record<string, string>;
  value: number;
}

interface DatabaseMetric {
  name: string;
  help: string;
  labelNames?: string[];
  readSamples: (context: AppContext) => Promise<Sample[]>;
}

async function readJobCounts({ database }: AppContext): Promise<Sample[]> {
  const { rows } = await database.execute<{ queue: string; state: string; value: number }>(sql`
    select name as queue, state, count(*)::int as value from pgboss.job
    where state in ('created', 'retry', 'active', 'failed') group by name, state`);
  return rows.map(({ value, ...labels }) => ({ labels, value }));
}

async function readOldestPaymentAge({ database, clock }: AppContext): Promise<Sample[]> {
  const { createdAt } = getOnlyRow(
    await database
      .select({ createdAt: min(payments.createdAt) })
      .from(payments)
      .where(eq(payments.state, 'pending')),
  );
  return [{ value: createdAt ? (clock.now().getTime() - createdAt.getTime()) / 1000 : 0 }];
}

const DATABASE_METRICS: DatabaseMetric[] = [
  {
    name: 'vialo_jobs',
    help: 'Jobs that have not completed',
    labelNames: ['queue', 'state'],
    readSamples: readJobCounts,
  },
  {
    name: 'vialo_unresolved_payments',
    help: 'Payments whose outcome is unknown',
    readSamples: ({ database }) =>
      database.select({ value: count() }).from(payments).where(eq(payments.state, 'pending')),
  },
  {
    name: 'vialo_unresolved_payment_age_seconds',
    help: 'Age of the oldest payment whose outcome is unknown',
    readSamples: readOldestPaymentAge,
  },
  {
    name: 'vialo_failed_refunds',
    help: 'Failed refunds that staff have not resolved',
    readSamples: ({ database }) =>
      database.select({ value: count() }).from(refunds).where(eq(refunds.state, 'failed')),
  },
  {
    name: 'vialo_overdue_session_syncs',
    help: 'Mobility sessions that cannot be read from their partner',
    readSamples: ({ database, clock }) =>
      database
        .select({ value: count() })
        .from(mobilitySessions)
        .where(lte(mobilitySessions.nextSyncAt, subMinutes(clock.now(), MAX_SYNC_DELAY_MIN))),
  },
  {
    name: 'vialo_due_statement_emails',
    help: 'Statement emails that are due',
    readSamples: ({ database, clock }) =>
      database
        .select({ value: count() })
        .from(statements)
        .where(lte(statements.emailDueAt, clock.now())),
  },
];

/** The returned function never rejects. While PostgreSQL is down, the gauges keep their values. */
export function createDatabaseCollector(
  context: AppContext,
  registry: Registry,
): () => Promise<void> {
  const registers = [registry];
  const upGauge = new Gauge({
    name: 'vialo_database_up',
    help: '1 when PostgreSQL answered this scrape',
    registers,
  });
  const collectors = DATABASE_METRICS.map(({ readSamples, ...options }) => {
    const gauge = new Gauge({ ...options, registers });
    return async (): Promise<void> => {
      const samples = await readSamples(context);
      gauge.reset();
      for (const { labels = {}, value } of samples) gauge.set(labels, value);
    };
  });

  async function collectAll(): Promise<void> {
    for (const collectMetric of collectors) await collectMetric();
  }

  return async () => {
    try {
      await withTimeout(collectAll, COLLECTION_TIMEOUT_MS);
      upGauge.set(1);
    } catch (error) {
      context.logger.warn({ err: error }, 'Database metrics failed');
      upGauge.set(0);
    }
  };
}
