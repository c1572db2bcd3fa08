/** Each step takes the file one version further. A released step is never edited. */
export const MIGRATIONS = [
  `
  create table routes (
    id integer primary key,
    source integer not null,
    app_id text not null,
    destination text not null,
    kind text not null,
    place text not null,
    company_id text,
    category text not null,
    contacts integer not null,
    blocked integer,
    bytes integer,
    page_only integer not null,
    first_day integer not null,
    last_seen_at integer not null,
    unique (source, app_id, destination, place)
  );

  create table route_days (
    day integer not null,
    route_id integer not null,
    contacts integer not null,
    blocked integer not null,
    bytes integer not null,
    primary key (day, route_id)
  ) without rowid;

  create table place_days (
    day integer not null,
    place text not null,
    contacts integer not null,
    blocked integer not null,
    bytes integer not null,
    primary key (day, place)
  ) without rowid;

  create table usage_days (
    day integer not null,
    app_id text not null,
    network_id text not null,
    bytes integer not null,
    local_bytes integer not null,
    primary key (day, app_id, network_id)
  ) without rowid;

  create table flows (
    id integer primary key,
    log_id text,
    route_id integer not null,
    ip text,
    network_id text,
    started_at integer not null,
    day integer not null,
    ended_at integer,
    bytes_in integer not null,
    bytes_out integer not null,
    blocked integer not null,
    block_reason text,
    rule text,
    counted integer not null,
    unjudged integer not null
  );
  create unique index flows_by_log_id on flows (log_id) where log_id is not null;
  create index flows_by_time on flows (started_at, route_id);
  create index flows_to_judge on flows (started_at) where unjudged;

  create table judgements (
    app_id text not null,
    host text not null,
    state text not null,
    primary key (app_id, host)
  ) without rowid;
  create index needed_hosts on judgements (app_id, host) where state = 'needed';

  create table reports (
    id integer primary key autoincrement,
    name text not null,
    imported_at integer not null,
    imported_day integer not null,
    first_at integer not null,
    last_at integer not null,
    records integer not null,
    contacts integer not null
  );

  create table log_positions (path text primary key, position integer not null) without rowid;

  create table classifier (version text not null);
  `,
];
