import type { Language } from '../../db/schema/users.ts';
import {
  MOBILITY_SERVICES,
  PartnerError,
  type MobilityService,
  type PartnerClient,
} from '../../gateways/partner-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';

export function listPartnerServices({ gateways }: Pick<AppContext, 'gateways'>): MobilityService[] {
  return MOBILITY_SERVICES.filter((service) => gateways.partners[service]);
}

/** All calls of the returned client share one deadline of `timeoutMs`. */
export function createPartnerClient(
  { gateways, config }: AppContext,
  { service, language }: { service: MobilityService; language: Language },
  timeoutMs = config.PARTNER_TIMEOUT_MS,
): PartnerClient {
  const gateway = gateways.partners[service];
  if (!gateway) throw new PartnerError(`No partner is configured for service="${service}"`);
  return gateway.createClient({ language, timeoutMs });
}

/** Resolves to null when `operation` fails because of the partner. */
export async function catchPartnerError<Result>(
  { logger }: AppContext,
  operation: () => Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof PartnerError)) throw error;
    logger.warn({ err: error }, 'Partner request failed');
    return null;
  }
}

/** Throws 503 `partner_unavailable` when `operation` fails because of the partner. */
export async function requirePartnerResult<Result extends object>(
  context: AppContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  const result = await catchPartnerError(context, operation);
  if (result) return result;
  throw new ApiError(503, 'partner_unavailable', 'The partner refused the request or timed out');
}
