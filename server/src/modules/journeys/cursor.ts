import type { PageCursor } from '../../routing/planner/plan-request.ts';

export const CURSOR_PATTERN = /^(before|after):-?\d{1,10}$/;

export function formatCursor(cursor: PageCursor | null): string | null {
  return cursor && `${cursor.side}:${cursor.position}`;
}

/** `text` matches CURSOR_PATTERN. */
export function parseCursor(text: string): PageCursor {
  const [side, position] = text.split(':');
  return { side: side === 'before' ? 'before' : 'after', position: Number(position) };
}
