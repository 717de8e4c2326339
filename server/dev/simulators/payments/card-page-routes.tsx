import type { FastifyInstance, FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { z } from 'zod';
import { AuthenticationPage, CardPage } from './card-page.tsx';
import type { PaymentStore } from './payment-store.ts';
import { isTestCardName, type TestCardName } from './test-cards.ts';

export const CARD_PAGE_PATH = '/payment_link/vialo';

const formSchema = z.object({
  cardName: z.custom<TestCardName>(isTestCardName),
  action: z.enum(['save', 'authenticate', 'refuse']),
});

function sendPage(reply: FastifyReply, page: VNode): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${renderToString(page)}`);
}

export function registerCardPageRoutes(app: FastifyInstance, store: PaymentStore): void {
  app.get(`${CARD_PAGE_PATH}/:id`, (_request, reply) => sendPage(reply, <CardPage />));

  app.post<{ Params: { id: string } }>(`${CARD_PAGE_PATH}/:id`, (request, reply) => {
    const { cardName, action } = formSchema.parse(request.body);
    if (action === 'save' && cardName === 'needsAuthentication') {
      return sendPage(reply, <AuthenticationPage cardName={cardName} />);
    }
    const setup = store.completeCardSetup(
      request.params.id,
      action === 'refuse' ? undefined : cardName,
    );
    const returnUrl = new URL(z.url().parse(setup.returnUrl));
    returnUrl.searchParams.set('status', setup.status);
    return reply.redirect(returnUrl.href, 303);
  });
}

/**
 * The API calls the simulator on loopback, which a phone cannot reach. This hook on the API replaces
 * the host of the card page link with the host that the phone used.
 */
export function registerCardLinkRewrite(api: FastifyInstance): void {
  const linkHostPattern = new RegExp(`(?<=http://)[^/]+(?=:\\d+/payments${CARD_PAGE_PATH})`);
  api.addHook('onSend', (request, _reply, payload, done) => {
    const hasLink = request.url === '/payment-methods/setups' && typeof payload === 'string';
    done(null, hasLink ? payload.replace(linkHostPattern, request.hostname) : payload);
  });
}
