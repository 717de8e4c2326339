import type { ComponentChildren, JSX } from 'preact';
import { getSectionPath } from '../access.ts';
import { getNavigation } from '../navigation.ts';
import { usePageContext, useStaffMember } from '../page-context.ts';
import { ROLE_LABELS } from '../staff/role-labels.ts';
import { Notice } from './content.tsx';
import { Form } from './form.tsx';
import { Icon, type IconName } from './icon.tsx';

const STYLE_SHEET_NAMES = [
  'tokens',
  'layout',
  'navigation',
  'content',
  'tables',
  'forms',
  'motion',
];

interface DocumentProps {
  title: string;
  /** Reloads the page at this interval, to show the progress of a job. */
  refreshSeconds?: number;
  children: ComponentChildren;
}

interface PageProps extends DocumentProps {
  description?: string;
  parent?: { label: string; path: string };
  actions?: ComponentChildren;
}

/** A page for signed-in staff, with the navigation. */
export function Page({
  title,
  description,
  parent,
  actions,
  refreshSeconds,
  children,
}: PageProps): JSX.Element {
  const { notice } = usePageContext();
  return (
    <Document title={title} refreshSeconds={refreshSeconds}>
      <a class="skip-link" href="#content">
        Skip to content
      </a>
      <header class="top-bar">
        <Brand />
        <button type="button" class="icon-button" popovertarget="sidebar" aria-label="Menu">
          <Icon name="mdiMenu" />
        </button>
      </header>
      <Sidebar />
      <main id="content" class="page">
        <header class="page-header">
          <div>
            {parent && (
              <a class="parent-link" href={parent.path}>
                <Icon name="mdiChevronLeft" />
                {parent.label}
              </a>
            )}
            <h1>{title}</h1>
            {description && <p class="secondary">{description}</p>}
          </div>
          {actions && <div class="actions">{actions}</div>}
        </header>
        {notice && <Notice tone="success">{notice}</Notice>}
        {children}
      </main>
    </Document>
  );
}

/** One centred card without the navigation, for sign-in and errors. */
export function StandalonePage({
  title,
  icon,
  children,
}: DocumentProps & { icon: IconName }): JSX.Element {
  const { notice } = usePageContext();
  return (
    <Document title={title}>
      <main class="standalone">
        <Brand />
        {notice && <Notice tone="success">{notice}</Notice>}
        <section class="card">
          <span class="icon-circle">
            <Icon name={icon} />
          </span>
          <h1>{title}</h1>
          {children}
        </section>
      </main>
    </Document>
  );
}

function Document({ title, refreshSeconds, children }: DocumentProps): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        {refreshSeconds && <meta http-equiv="refresh" content={String(refreshSeconds)} />}
        <title>{`${title} · Vialo back office`}</title>
        <link rel="icon" href="/admin/assets/logo.svg" />
        {STYLE_SHEET_NAMES.map((name) => (
          <link rel="stylesheet" href={`/admin/assets/${name}.css`} />
        ))}
        <script type="module" src="/admin/assets/forms.js" />
      </head>
      <body>{children}</body>
    </html>
  );
}

function Brand(): JSX.Element {
  const { region } = usePageContext();
  return (
    <a class="brand" href="/admin">
      <img src="/admin/assets/logo.svg" alt="" width={40} height={40} />
      <span>
        <strong>Vialo</strong>
        <small>{region.name} back office</small>
      </span>
    </a>
  );
}

function Sidebar(): JSX.Element {
  const { email, role } = useStaffMember();
  const sectionPath = getSectionPath(usePageContext().path);
  return (
    <aside id="sidebar" class="sidebar" popover="auto">
      <Brand />
      <nav aria-label="Back office">
        {getNavigation(role).map(({ title, links }) => (
          <>
            <p class="navigation-title">{title}</p>
            {links.map((link) => (
              <a href={link.path} aria-current={link.path === sectionPath ? 'page' : undefined}>
                <Icon name={link.icon} />
                {link.label}
              </a>
            ))}
          </>
        ))}
      </nav>
      <footer>
        <div>
          <strong>{ROLE_LABELS[role].label}</strong>
          <small>{email}</small>
        </div>
        <Form action="/admin/sign-out">
          <button class="icon-button" aria-label="Sign out" title="Sign out">
            <Icon name="mdiLogout" />
          </button>
        </Form>
      </footer>
    </aside>
  );
}
