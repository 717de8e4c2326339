import type { FastifyReply } from 'fastify';
import type { JSX } from 'preact';
import { render } from 'preact-render-to-string';
import { PageContext } from './page-context.ts';

const NOTICE_COOKIE = 'vialo_notice';

export function sendPage(reply: FastifyReply, page: JSX.Element, status = 200): FastifyReply {
  const value = {
    path: reply.request.routeOptions.url ?? '',
    csrfToken: reply.generateCsrf(),
    staffMember: reply.request.staffMember,
    notice: takeNotice(reply),
    region: reply.server.adminRegion,
  };
  const html = render(<PageContext.Provider value={value}>{page}</PageContext.Provider>);
  return sendHtml(reply.status(status), `<!doctype html>${html}`);
}

/** Sends markup that the page's script inserts into the current page. */
export function sendFragment(reply: FastifyReply, fragment: JSX.Element): FastifyReply {
  return sendHtml(reply, render(fragment));
}

/** Redirects after a successful POST. The next page shows `notice` once. */
export function redirectWithNotice(
  reply: FastifyReply,
  path: string,
  notice: string,
): FastifyReply {
  return reply.setCookie(NOTICE_COOKIE, notice, { signed: true }).redirect(path, 303);
}

function takeNotice(reply: FastifyReply): string | undefined {
  const cookie = reply.request.cookies[NOTICE_COOKIE];
  if (!cookie) return undefined;
  reply.clearCookie(NOTICE_COOKIE);
  return reply.unsignCookie(cookie).value ?? undefined;
}

function sendHtml(reply: FastifyReply, html: string): FastifyReply {
  return reply.header('cache-control', 'no-store').type('text/html; charset=utf-8').send(html);
}
