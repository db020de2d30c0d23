export async function up(knex) {
  await knex.raw(`
    -- published_at is the time of the first publication, and is kept when a post is unpublished.
    create table news_posts (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      summary text not null,
      body text not null,
      cover_file_id uuid references files,
      status text not null default 'draft' check (status in ('draft', 'published')),
      published_at timestamptz,
      created_at timestamptz not null,
      constraint news_posts_publication_dated check (status = 'draft' or published_at is not null)
    );
    create index on news_posts (published_at, id) where status = 'published';
    create index on news_posts (created_at, id);
    create index on news_posts (cover_file_id);

    create table newsletters (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      issue_date date not null,
      pdf_file_id uuid not null references files,
      size_bytes integer not null check (size_bytes > 0),
      cover_file_id uuid references files
    );
    create index on newsletters (issue_date, id);
    create index on newsletters (pdf_file_id);
    create index on newsletters (cover_file_id);

    create table videos (
      id uuid primary key default gen_random_uuid(),
      video_id text not null unique check (video_id ~ '^[A-Za-z0-9_-]{11}$'),
      title text not null,
      description text not null default '',
      cover_file_id uuid references files,
      published_at timestamptz not null
    );
    create index on videos (published_at, id);
    create index on videos (cover_file_id);

    create table events (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      description text not null default '',
      address text not null,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      status text not null default 'draft' check (status in ('draft', 'published', 'cancelled')),
      constraint events_end_after_start check (ends_at > starts_at)
    );
    create index on events (starts_at, id);
    create index on events (ends_at);
  `);
}

export async function down(knex) {
  await knex.raw('drop table events, videos, newsletters, news_posts');
}
