import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { ComponentChildren, JSX } from 'preact';
import { usePageContext } from '../page-context.ts';
import { Icon, type IconName } from './icon.tsx';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

interface ParentProps {
  children?: ComponentChildren;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'mdiInformationOutline',
  brand: 'mdiInformationOutline',
  success: 'mdiCheckCircleOutline',
  warning: 'mdiAlertOutline',
  danger: 'mdiAlertCircleOutline',
};

export function Card({
  title,
  action,
  children,
}: ParentProps & { title?: string; action?: ComponentChildren }): JSX.Element {
  return (
    <section class="card">
      {title && (
        <header>
          <h2>{title}</h2>
          {action}
        </header>
      )}
      {children}
    </section>
  );
}

/** Lays its children out in equal columns, which stack on a phone. */
export function Columns({ children }: ParentProps): JSX.Element {
  return <div class="columns">{children}</div>;
}

export function Badge({ tone = 'neutral', children }: ParentProps & { tone?: Tone }): JSX.Element {
  return <span class={`badge tone-${tone}`}>{children}</span>;
}

export function Notice({ tone, children }: ParentProps & { tone: Tone }): JSX.Element {
  return (
    <div class={`notice tone-${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon name={TONE_ICONS[tone]} />
      <div>{children}</div>
    </div>
  );
}

export function Statistics({
  items,
}: {
  items: { label: string; value: ComponentChildren; hint?: string }[];
}): JSX.Element {
  return (
    <dl class="statistics">
      {items.map(({ label, value, hint }) => (
        <div class="card">
          <dt>{label}</dt>
          <dd>
            {typeof value === 'number' ? value.toLocaleString('en-GB') : value}
            {hint && <small>{hint}</small>}
          </dd>
        </div>
      ))}
    </dl>
  );
}

export function DetailList({
  items,
}: {
  items: { label: string; value: ComponentChildren }[];
}): JSX.Element {
  return (
    <dl class="detail-list">
      {items.map(({ label, value }) => (
        <div>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export function EmptyState({
  icon,
  title,
  children,
}: ParentProps & { icon: IconName; title: string }): JSX.Element {
  return (
    <div class="empty-state">
      <span class="icon-circle">
        <Icon name={icon} />
      </span>
      <h3>{title}</h3>
      <p class="secondary">{children}</p>
    </div>
  );
}

/** Shows an instant in the region's time zone. */
export function DateTime({ value }: { value: Date }): JSX.Element {
  const { region } = usePageContext();
  return (
    <time dateTime={value.toISOString()}>
      {format(value, 'd MMM yyyy, HH:mm', { in: tz(region.timeZone) })}
    </time>
  );
}

export function Money({ cents }: { cents: number }): JSX.Element {
  const { currency } = usePageContext().region;
  return (
    <span class="money">
      {(cents / 100).toLocaleString('en-GB', { style: 'currency', currency }).replace('-', '−')}
    </span>
  );
}
