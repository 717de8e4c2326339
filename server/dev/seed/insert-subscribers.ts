import { sql } from 'drizzle-orm';
import type { AppContext } from '../../src/modules/context.ts';

/** Inserts users who follow a line, each with one device, across both platforms and languages. */
export async function insertSubscribers(
  { database, clock }: AppContext,
  lineId: string,
  count: number,
): Promise<void> {
  await database.execute(sql`
    WITH new_users AS (
      INSERT INTO users (email, created_at)
      SELECT gen_random_uuid() || '@example.org', ${clock.now()} FROM generate_series(1, ${count})
      RETURNING id, created_at
    ), new_favourites AS (
      INSERT INTO favourites (user_id, kind, ref_id, label, notify, created_at)
      SELECT id, 'line', ${lineId}, 'Line', true, created_at FROM new_users
    ), new_tokens AS (
      INSERT INTO access_tokens (user_id, device_id, token_hash, expires_at)
      SELECT id, gen_random_uuid(), id, created_at + interval '1 day' FROM new_users
      RETURNING id, user_id
    )
    INSERT INTO push_devices (user_id, access_token_id, token, platform, language)
    SELECT user_id, id, encode(sha256(id::text::bytea), 'hex'),
      (ARRAY['ios', 'android'])[1 + row_number() OVER () % 2],
      (ARRAY['en', 'fr', 'fr'])[1 + row_number() OVER () % 3]
    FROM new_tokens
  `);
}
