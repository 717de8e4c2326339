import type { EndReason, MobilitySession, SessionState } from '../../../db/schema/sessions.ts';
import type { LocalizedText } from '../../../db/schema/users.ts';
import type { PartnerBooking, PlanningQuery } from '../../../gateways/partner-gateway.ts';
import type { FareTable } from '../../fares/fare-table.ts';
import type { Quote } from '../../offers/schemas.ts';
import type { RunningCost, SessionAction, SessionBody } from '../schemas.ts';

/** How one service differs from the others. The state machine is the same for all. */
export interface ServiceRules {
  /** What the traveller can do in each state. */
  actions: Partial<Record<SessionState, SessionAction[]>>;
  /** The ride starts in the request that books it. */
  startsAtCreation?: boolean;
  /** The partner reports the vehicle's ETA and position. */
  isTracked?: boolean;
  /** A session that is still active this long after its start goes to staff. */
  timeoutHours?: number;
  /** Returns the query that finds the quoted option again. */
  getPlanningQuery(quote: Quote): PlanningQuery;
  assertBookable?(quote: Quote, body: SessionBody, now: Date): void;
  /** Whether the traveller saw the price as final, which makes it the limit of the fare. */
  hasFixedPrice?(session: MobilitySession): boolean;
  /** Returns the fields that this service reads differently from a booking. */
  getOverrides?(session: MobilitySession, booking: PartnerBooking): Partial<MobilitySession>;
  /** Whether the server must cancel the booking. */
  isExpired?(session: MobilitySession, now: Date): boolean;
  /** Explains a cancellation that the traveller did not request. */
  getCancellationReason?(session: MobilitySession, now: Date): EndReason;
  getRunningCost?(session: MobilitySession, fareTable: FareTable, now: Date): RunningCost | null;
  /** Returns the description of the statement line. */
  describeRide(session: MobilitySession): LocalizedText;
}
