import type { TZDate } from '@date-fns/tz';
import { addDays, addMonths, format, formatISO, set, startOfDay, startOfMonth } from 'date-fns';
import type { JSX } from 'preact';
import { Badge, Card } from '../../../src/admin/components/content.tsx';
import { Icon } from '../../../src/admin/components/icon.tsx';
import { faultSchema, type FaultSwitches } from '../fault-switches.ts';
import type { Scenario } from '../simulator.ts';
import { getSimulatorLabel } from './simulator-labels.ts';

const CLOCK_STEPS = { '+5 min': 5, '+15 min': 15, '+1 hour': 60, '+1 day': 1440 };

const FAULT_MODE_LABELS = {
  none: 'Works normally',
  delay: 'Acts late',
  delay_response: 'Acts, answers late',
  drop: 'Times out (504)',
  fail: 'Fails (503)',
  refuse: 'Refuses (403)',
};

export function ClockCard({ now }: { now: TZDate }): JSX.Element {
  const presets = {
    'Tomorrow 08:30': set(startOfDay(addDays(now, 1)), { hours: 8, minutes: 30 }),
    'Next month close': set(startOfMonth(addMonths(now, 1)), { hours: 2 }),
  };
  return (
    <Card title="Clock" action={<Badge>{now.timeZone}</Badge>}>
      <div id="clock" class="stack" data-live>
        <p class="clock">
          <time>{format(now, 'HH:mm')}</time>
          <span class="secondary">{format(now, 'EEEE d MMMM yyyy')}</span>
        </p>
        <form action="/clock" class="chips">
          {Object.entries(CLOCK_STEPS).map(([label, minutes]) => (
            <button class="button" name="advanceMinutes" value={minutes}>
              {label}
            </button>
          ))}
          {Object.entries(presets).map(([label, time]) => (
            <button class="button" name="time" value={formatISO(time)}>
              {label}
            </button>
          ))}
        </form>
      </div>
      <form action="/clock" class="inline-form">
        <label>
          <small>Date and time, with an offset</small>
          <input name="time" value={formatISO(now)} required />
        </label>
        <button class="button button-secondary">Set the clock</button>
      </form>
    </Card>
  );
}

export function ScenarioCard({
  name,
  scenarios,
}: {
  name: string;
  scenarios: Scenario[];
}): JSX.Element {
  const { title, protocol } = getSimulatorLabel(name);
  return (
    <Card title={title} action={protocol && <Badge>{protocol}</Badge>}>
      <div class="rows">
        {scenarios.map(({ id, label, fields = [] }) => (
          <form action={`/scenarios/${id}`} class="inline-form" aria-label={label}>
            <strong>{label}</strong>
            {fields.map((field) => (
              <label>
                <small>{field.label}</small>
                <input name={field.name} value={field.defaultValue} />
              </label>
            ))}
            <button class="button button-tinted" aria-label={`Run: ${label}`}>
              Run
            </button>
          </form>
        ))}
      </div>
    </Card>
  );
}

function FaultForm({ name, faults }: { name: string; faults: FaultSwitches }): JSX.Element {
  const { title, protocol, icon } = getSimulatorLabel(name);
  const fault = faults.get(name) ?? faultSchema.parse({ mode: 'none' });
  return (
    <form action={`/faults/${name}`} class="fault-form" data-method="PUT" data-submit-on-change>
      <div class="media">
        <Icon name={icon} />
        <div>
          <strong>{title}</strong>
          <small>{protocol}</small>
        </div>
      </div>
      <select name="mode" aria-label={`${title}: behaviour`}>
        {faultSchema.shape.mode.options.map((mode) => (
          <option value={mode} selected={mode === fault.mode}>
            {FAULT_MODE_LABELS[mode]}
          </option>
        ))}
      </select>
      <div class="inline-form fault-options">
        <label>
          <small>Delay in milliseconds</small>
          <input name="delayMs" type="number" min={0} value={fault.delayMs} />
        </label>
        <label>
          <small>Only requests that contain</small>
          <input name="match" value={fault.match} placeholder="POST /tickets" />
        </label>
      </div>
    </form>
  );
}

export function FaultsCard({
  names,
  faults,
}: {
  names: string[];
  faults: FaultSwitches;
}): JSX.Element {
  const activeCount = names.filter((name) => faults.get(name)).length;
  const badge =
    activeCount > 0 ? (
      <Badge tone="danger">{activeCount} active</Badge>
    ) : (
      <Badge tone="success">None active</Badge>
    );
  return (
    <Card
      title="Faults"
      action={
        <span id="fault-count" data-live>
          {badge}
        </span>
      }
    >
      <div class="rows">
        {names.map((name) => (
          <FaultForm name={name} faults={faults} />
        ))}
      </div>
    </Card>
  );
}
