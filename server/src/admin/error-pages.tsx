import { mdiAlertCircleOutline, mdiLockOutline } from '@mdi/js';
import type { FastifyInstance } from 'fastify';
import type { JSX } from 'preact';
import { ApiError, toApiError } from '../http/problem.ts';
import { LinkButton } from './components/form.tsx';
import { StandalonePage } from './components/page.tsx';
import { sendPage } from './responses.tsx';

const TEXTS_BY_STATUS: Record<number, { title: string; advice: string }> = {
  403: {
    title: 'This form has expired',
    advice: 'Nothing was changed. Go back, reload the page and try again.',
  },
  404: {
    title: 'Page not found',
    advice: 'The link is wrong, or what it pointed to no longer exists.',
  },
  500: {
    title: 'Something went wrong',
    advice:
      'Reload this page to try again. If it fails again, give your administrator the reference below.',
  },
  503: { title: 'Service unavailable', advice: 'Reload this page in a moment to try again.' },
};

export function registerErrorPages(app: FastifyInstance): void {
  app.setErrorHandler((error: Error, request, reply) => {
    const apiError = toApiError(error);
    if (apiError.status === 500) request.log.error({ err: error }, 'Request failed');
    const page =
      apiError.status === 401 ? (
        <SignedOutPage />
      ) : (
        <ErrorPage error={apiError} requestId={request.id} />
      );
    return sendPage(reply, page, apiError.status);
  });

  app.get('/admin/*', (request, reply) => {
    if (request.url === '/admin/') return reply.redirect('/admin');
    throw new ApiError(404, 'not_found', 'No page matches the path');
  });
}

function ErrorPage({ error, requestId }: { error: ApiError; requestId: string }): JSX.Element {
  const { title, advice } = TEXTS_BY_STATUS[error.status] ?? {
    title: 'This couldn’t be done',
    advice: error.message,
  };
  return (
    <StandalonePage title={title} icon={mdiAlertCircleOutline}>
      <p class="secondary">{advice}</p>
      {error.status === 500 && <small>Reference: {requestId}</small>}
      <LinkButton href="/admin" variant="secondary">
        Go to the overview
      </LinkButton>
    </StandalonePage>
  );
}

function SignedOutPage(): JSX.Element {
  return (
    <StandalonePage title="You’re signed out" icon={mdiLockOutline}>
      <p class="secondary">
        Nothing was changed. Sign in from a new tab, then reload this page to send the form again.
      </p>
      <a class="button button-primary" href="/admin/sign-in" target="_blank">
        Sign in
      </a>
    </StandalonePage>
  );
}
