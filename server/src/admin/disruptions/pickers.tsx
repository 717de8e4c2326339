import type { JSX } from 'preact';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import { findLines, findStations } from '../../modules/disruptions/timetable-lookup.ts';
import { createLineSearch } from '../../modules/lines/line-search.ts';
import type { Line, Station, Timetable } from '../../routing/timetable/timetable.ts';
import type { Choice } from '../components/fields.tsx';
import { useField } from '../components/form.tsx';
import { SearchPicker, SearchResults, searchRouteOptions } from '../components/search-picker.tsx';
import { sendFragment } from '../responses.tsx';
import { LineBadge } from './badges.tsx';
import { searchStations } from './search-stations.ts';

const LINE_SEARCH_PATH = '/admin/disruptions/line-choices';
const STOP_SEARCH_PATH = '/admin/disruptions/stop-choices';
const MAX_HINT_LINE_COUNT = 6;

export function registerPickerRoutes(app: ApiInstance, { region }: AppContext): void {
  const searchLines = createLineSearch(region.timetable.lines);

  app.get(LINE_SEARCH_PATH, searchRouteOptions, ({ query }, reply) => {
    const choices = searchLines(query.query).map(toLineChoice);
    return sendFragment(reply, <SearchResults name="lineIds" type="checkbox" choices={choices} />);
  });

  app.get(STOP_SEARCH_PATH, searchRouteOptions, ({ query }, reply) => {
    const stations = searchStations(region.timetable.stations, query.query);
    const choices = stations.map((station) => toStopChoice(region.timetable, station));
    return sendFragment(reply, <SearchResults name="stopIds" type="checkbox" choices={choices} />);
  });
}

export function LinePicker({ timetable }: { timetable: Timetable }): JSX.Element {
  const lines = findLines(timetable, useField('lineIds').values);
  return (
    <SearchPicker
      name="lineIds"
      label="Lines"
      type="checkbox"
      choices={lines.map(toLineChoice)}
      searchLabel="Search lines"
      searchPath={LINE_SEARCH_PATH}
    />
  );
}

export function StopPicker({ timetable }: { timetable: Timetable }): JSX.Element {
  const stations = findStations(timetable, useField('stopIds').values);
  return (
    <SearchPicker
      name="stopIds"
      label="Stops (optional)"
      hint="Leave empty if the whole of each line is affected."
      type="checkbox"
      choices={stations.map((station) => toStopChoice(timetable, station))}
      searchLabel="Search stops"
      searchPath={STOP_SEARCH_PATH}
    />
  );
}

function toLineChoice(line: Line): Choice {
  return {
    value: line.id,
    label: (
      <>
        <LineBadge line={line} /> {line.longName}
      </>
    ),
    hint: `${line.agencyName} · ${line.mode}`,
  };
}

function toStopChoice(timetable: Timetable, { id, name, lineIndexes }: Station): Choice {
  const lineNames = [...new Set(lineIndexes.map((index) => timetable.lines[index]?.shortName))];
  const suffix = lineNames.length > MAX_HINT_LINE_COUNT ? '…' : '';
  return {
    value: id,
    label: name,
    hint: `Served by ${lineNames.slice(0, MAX_HINT_LINE_COUNT).join(', ')}${suffix}`,
  };
}
