export async function up(knex) {
  await knex.raw(`
    -- A user without a row gets every kind of notification.
    create table notification_preferences (
      user_id uuid primary key references users,
      events boolean not null default true,
      news boolean not null default true,
      shifts boolean not null default true,
      equipment boolean not null default true,
      push_token text
    );

    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      kind text not null check (kind in ('events', 'news', 'shifts', 'equipment', 'pickups')),
      title text not null check (title <> ''),
      body text not null,
      path text not null,
      created_at timestamptz not null,
      delivered_at timestamptz,
      read_at timestamptz
    );
    create index on notifications (user_id, created_at, id);
    create index on notifications (user_id, created_at) where read_at is null;
    create index on notifications (created_at);
  `);
}

export async function down(knex) {
  await knex.raw('drop table notifications, notification_preferences');
}
