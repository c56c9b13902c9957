import type { NotificationSettings } from '@inlay/core/api/notifications';
import { OPTIONAL_CATEGORIES } from '@inlay/core/rules/notification-types';
import { sql } from 'kysely';
import type { Database } from '../db/connection.ts';

export async function getNotificationSettings(
  db: Database,
  userId: string,
): Promise<NotificationSettings> {
  const rows = await db
    .selectFrom('mutedCategories')
    .select('category')
    .where('userId', '=', userId)
    .execute();
  const mutedCategories = new Set(rows.map((row) => row.category));
  return Object.fromEntries(
    OPTIONAL_CATEGORIES.map((category) => [category, !mutedCategories.has(category)]),
  ) as NotificationSettings;
}

export async function updateNotificationSettings(
  db: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const enabledCategories = OPTIONAL_CATEGORIES.filter((category) => changes[category] === true);
  const mutedCategories = OPTIONAL_CATEGORIES.filter((category) => changes[category] === false);
  await sql`
    with enabled as (
      delete from muted_categories
      where user_id = ${userId} and category = any(${enabledCategories})
    )
    insert into muted_categories (user_id, category)
    select ${userId}, unnest(${mutedCategories}::text[])
    on conflict do nothing`.execute(db);
  return getNotificationSettings(db, userId);
}
