import { parseServiceDate, parseServiceTime } from '../../routing/timetable/calendar.ts';
import { GtfsRowError } from './gtfs-error.ts';

/** The row that a table reader is at. */
export interface RowCursor {
  fileName: string;
  lineNumber: number;
  values: string[];
  reportIssue: (message: string) => void;
}

const MAX_INTEGER = 2 ** 31 - 1;

/** One column of the cursor's row. A getter throws GtfsRowError when the value is invalid. */
export class Field {
  readonly #cursor: RowCursor;
  readonly #name: string;
  readonly #index: number;

  /** `index` is -1 for an optional column that the file lacks. */
  constructor(cursor: RowCursor, name: string, index: number) {
    this.#cursor = cursor;
    this.#name = name;
    this.#index = index;
  }

  getText(): string {
    return this.#index < 0 ? '' : (this.#cursor.values[this.#index]?.trim() ?? '');
  }

  getRequiredText(): string {
    return this.getText() || this.rejectRow('is required');
  }

  getUniqueId(existing: ReadonlyMap<string, unknown>): string {
    const id = this.getRequiredText();
    return existing.has(id) ? this.rejectRow('is a duplicate') : id;
  }

  getReference<T>(targets: ReadonlyMap<string, T>, targetFileName: string): T {
    return targets.get(this.getText()) ?? this.rejectRow(`has no valid row in ${targetFileName}`);
  }

  getInteger(min = 0, max = MAX_INTEGER): number {
    const value = Number(this.getRequiredText());
    return Number.isInteger(value) && value >= min && value <= max
      ? value
      : this.rejectRow(`is not an integer from ${min} to ${max}`);
  }

  /** A blank value is 0. */
  getOptionalInteger(max = MAX_INTEGER): number {
    const text = this.getText();
    return text === '' || text === '0' ? 0 : this.getInteger(0, max);
  }

  getDegrees(limit: number): number {
    const value = Number(this.getRequiredText());
    return Math.abs(value) <= limit
      ? value
      : this.rejectRow(`is not a number from -${limit} to ${limit}`);
  }

  getServiceDay(): number {
    return parseServiceDate(this.getText()) ?? this.rejectRow('is not a YYYYMMDD date');
  }

  getSeconds(): number {
    return parseServiceTime(this.getText()) ?? this.rejectRow('is not H:MM:SS');
  }

  getOptionalSeconds(): number | undefined {
    return this.getText() === '' ? undefined : this.getSeconds();
  }

  rejectRow(reason: string): never {
    throw new GtfsRowError(this.#describeValue(reason));
  }

  /** Reports an invalid value without which the row is still usable. */
  reportIgnoredValue(reason: string): void {
    this.#cursor.reportIssue(`${this.#describeValue(reason)}; the value is ignored`);
  }

  #describeValue(reason: string): string {
    const { fileName, lineNumber } = this.#cursor;
    return `${fileName} line ${lineNumber}: ${this.#name}="${this.getText()}" ${reason}`;
  }
}
