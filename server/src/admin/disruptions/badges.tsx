import tokens from '@vialo/design-tokens/tokens.json' with { type: 'json' };
import { getContrast } from 'color2k';
import type { JSX } from 'preact';
import type { Disruption } from '../../db/schema/disruptions.ts';
import type { Line } from '../../routing/timetable/timetable.ts';
import { Badge, type Tone } from '../components/content.tsx';

export const SEVERITIES: Record<
  Disruption['severity'],
  { label: string; hint: string; tone: Tone }
> = {
  info: { label: 'Information', hint: 'Service runs as usual', tone: 'brand' },
  warning: { label: 'Warning', hint: 'Delays or a diversion', tone: 'warning' },
  severe: { label: 'Severe', hint: 'Service is interrupted', tone: 'danger' },
};

export function SeverityBadge({ severity }: Pick<Disruption, 'severity'>): JSX.Element {
  const { tone, label } = SEVERITIES[severity];
  return <Badge tone={tone}>{label}</Badge>;
}

export function LineBadge({ line: { shortName, color } }: { line: Line }): JSX.Element {
  return (
    <span
      class="line-badge"
      style={color ? { background: color, color: getTextColor(color) } : undefined}
    >
      {shortName}
    </span>
  );
}

export function LineBadges({
  lines,
  maxCount = Infinity,
}: {
  lines: Line[];
  maxCount?: number;
}): JSX.Element {
  return (
    <span class="line-badges">
      {lines.slice(0, maxCount).map((line) => (
        <LineBadge line={line} />
      ))}
      {lines.length > maxCount && <small>+{lines.length - maxCount}</small>}
    </span>
  );
}

function getTextColor(fill: string): string {
  const { surface, text } = tokens.colors.light;
  return getContrast(fill, surface) >= getContrast(fill, text) ? surface : text;
}
