import type { ComponentChildren, JSX } from 'preact';
import { LinkButton } from './form.tsx';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ComponentChildren;
  /** Aligns the column to the right. */
  isNumeric?: boolean;
}

interface TableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  /** Shown instead of a table without rows. */
  empty?: ComponentChildren;
  nextPagePath?: string;
}

/** On a phone each row becomes a block, headed by its first cell. */
export function Table<Row>({ rows, columns, empty, nextPagePath }: TableProps<Row>): JSX.Element {
  if (rows.length === 0) return <>{empty}</>;
  return (
    <>
      <table>
        <thead>
          <tr>
            {columns.map(({ header, isNumeric }) => (
              <th scope="col" class={isNumeric ? 'numeric' : undefined}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr>
              {columns.map(({ header, renderCell, isNumeric }) => (
                <td data-header={header} class={isNumeric ? 'numeric' : undefined}>
                  <div>{renderCell(row)}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      {nextPagePath && (
        <div class="actions">
          <LinkButton href={nextPagePath} variant="secondary">
            Next page
          </LinkButton>
        </div>
      )}
    </>
  );
}
