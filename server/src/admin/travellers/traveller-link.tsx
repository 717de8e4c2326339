import type { JSX } from 'preact';

export function TravellerLink({
  userId,
  email,
}: {
  userId: string;
  email: string | null;
}): JSX.Element {
  return email ? (
    <a href={`/admin/travellers/${userId}`}>{email}</a>
  ) : (
    <span class="secondary">Deleted account</span>
  );
}
