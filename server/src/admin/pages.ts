import type { ApiInstance } from '../http/api-instance.ts';
import type { AppContext } from '../modules/context.ts';
import { registerAuditPages } from './audit/routes.tsx';
import { registerDisruptionPages } from './disruptions/routes.tsx';
import { registerFarePages } from './fares/routes.tsx';
import { registerIncidentPages } from './incidents/routes.tsx';
import { registerInspectionPages } from './inspection/routes.tsx';
import { registerOverviewPage } from './overview/routes.tsx';
import { registerPaymentPages } from './payments/routes.tsx';
import { registerReportPages } from './reports/routes.tsx';
import { registerSignInPages } from './sign-in/routes.tsx';
import { registerStaffPages } from './staff/routes.tsx';
import { registerStatementPages } from './statements/routes.tsx';
import { registerTravellerPages } from './travellers/routes.tsx';

export function registerPages(app: ApiInstance, context: AppContext): void {
  registerSignInPages(app, context);
  registerOverviewPage(app, context);
  registerDisruptionPages(app, context);
  registerIncidentPages(app, context);
  registerFarePages(app, context);
  registerInspectionPages(app, context);
  registerStatementPages(app, context);
  registerPaymentPages(app, context);
  registerReportPages(app, context);
  registerTravellerPages(app, context);
  registerStaffPages(app, context);
  registerAuditPages(app, context);
}
