import type { ComponentChildren, JSX } from 'preact';
import { LinkButton } from './buttons.tsx';

export interface Column<Row> {
  /** Omitted for the column of a row's buttons. */
  header?: string;
  renderCell: (row: Row) => ComponentChildren;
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
            {columns.map((column) => (
              <th scope="col" class={getAlignmentClass(column)}>
                {column.header ?? <span class="visually-hidden">Actions</span>}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr>
              {columns.map((column) => (
                <td data-header={column.header} class={getAlignmentClass(column)}>
                  <div>{column.renderCell(row)}</div>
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

function getAlignmentClass<Row>({ header, isNumeric }: Column<Row>): string | undefined {
  return isNumeric || !header ? 'align-right' : undefined;
}
