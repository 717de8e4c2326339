import type { FastifyInstance } from 'fastify';
import type { JSX } from 'preact';
import { ApiError, logFailure, toApiError } from '../http/problem.ts';
import { LinkButton } from './components/buttons.tsx';
import { StandalonePage } from './components/page.tsx';
import { sendPage } from './responses.tsx';

interface ErrorTexts {
  title: string;
  advice: string;
}

const DEFAULT_TEXTS: ErrorTexts = {
  title: 'This couldn’t be done',
  advice: 'Nothing was changed. Go back, reload the page and try again.',
};

const TEXTS_BY_CODE: Record<string, ErrorTexts> = {
  role_not_permitted: {
    title: 'You can’t open this page',
    advice: 'It isn’t part of your role. Ask an administrator if you need it.',
  },
  own_staff_account: {
    title: 'This is your own access',
    advice: 'Only another administrator can change or remove it.',
  },
  last_administrator: {
    title: 'One administrator must stay',
    advice: 'Make someone else an administrator first.',
  },
  month_not_ended: {
    title: 'This month hasn’t ended',
    advice: 'A month can be closed from midnight on the 1st of the next.',
  },
  report_already_resolved: {
    title: 'This report has already been answered',
    advice: 'Your answer wasn’t sent. The first one is under “Answered reports”.',
  },
};

const TEXTS_BY_STATUS: Record<number, ErrorTexts> = {
  403: { ...DEFAULT_TEXTS, title: 'This form has expired' },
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
    logFailure(error, request);
    const page =
      apiError.status === 401 ? (
        <SignedOutPage />
      ) : (
        <ErrorPage error={apiError} requestId={request.id} />
      );
    return sendPage(reply, page, apiError.status);
  });

  app.get('/admin/', { config: { isPublic: true } }, (_request, reply) => reply.redirect('/admin'));
  app.get('/admin/*', () => {
    throw new ApiError(404, 'not_found', 'No page matches the path');
  });
}

function ErrorPage({ error, requestId }: { error: ApiError; requestId: string }): JSX.Element {
  const { title, advice } =
    TEXTS_BY_CODE[error.code] ?? TEXTS_BY_STATUS[error.status] ?? DEFAULT_TEXTS;
  return (
    <StandalonePage title={title} icon="mdiAlertCircleOutline">
      <p class="secondary">{advice}</p>
      {error.status === 500 && <small>Reference: {requestId}</small>}
      <LinkButton href="/admin" variant="secondary">
        Go to the home page
      </LinkButton>
    </StandalonePage>
  );
}

function SignedOutPage(): JSX.Element {
  return (
    <StandalonePage title="You’re signed out" icon="mdiLockOutline">
      <p class="secondary">
        Nothing was changed. Sign in from a new tab, then reload this page to send the form again.
      </p>
      <a class="button button-primary" href="/admin/sign-in" target="_blank">
        Sign in
      </a>
    </StandalonePage>
  );
}
