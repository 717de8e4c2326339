import { extname } from 'node:path';
import { once } from 'es-toolkit';
import { Piscina } from 'piscina';
import type { User } from '../../db/schema/users.ts';
import type { StatementDetail } from './schemas.ts';
import type { StatementFormatter } from './statement-formatter.ts';

const THREAD_IDLE_TIMEOUT_MS = 5 * 60_000;

export interface StatementDocument {
  statement: StatementDetail;
  user: Pick<User, 'displayName' | 'email'>;
  /** The operator's legal name, address and VAT number. */
  issuer: string;
  formatter: StatementFormatter;
}

/** A `StatementDocument` without functions, which cannot cross threads. */
export type PdfTask = Omit<StatementDocument, 'formatter'> &
  Pick<StatementFormatter, 'region' | 'language'>;

// The thread starts with the first task, and does not keep the process alive while it is idle.
const getPdfThread = once(
  () =>
    new Piscina<PdfTask, Uint8Array>({
      // The extension is .ts in development and .js when built.
      filename: new URL(`pdf-worker${extname(import.meta.url)}`, import.meta.url).href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    }),
);

export function getPdfFilename(month: string): string {
  return `vialo-${month}.pdf`;
}

/** Renders in a worker thread, so that emailing a month's statements delays no request. */
export async function renderStatementPdf({
  formatter,
  ...content
}: StatementDocument): Promise<Buffer> {
  const { region, language } = formatter;
  return Buffer.from(await getPdfThread().run({ ...content, region, language }));
}
