import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

const INITIAL_SCHEMA = sql`
  CREATE TABLE users (
    user_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email_hash text NOT NULL UNIQUE
  );

  CREATE TABLE devices (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_id uuid NOT NULL,
    name text NOT NULL,
    platform text NOT NULL,
    form_factor text NOT NULL,
    fingerprint text NOT NULL,
    token_hash text NOT NULL UNIQUE,
    last_seen_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, device_id)
  );

  CREATE TABLE sign_in_codes (
    email_hash text PRIMARY KEY,
    salt bytea NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sign_in_codes (expires_at);

  CREATE TABLE instances (
    instance_id uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE presence (
    connection_id uuid PRIMARY KEY,
    instance_id uuid NOT NULL REFERENCES instances ON DELETE CASCADE,
    user_id uuid NOT NULL,
    device_id uuid NOT NULL,
    connected_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
  );
  CREATE INDEX ON presence (user_id, device_id);
  CREATE INDEX ON presence (instance_id);

  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
  CREATE INDEX ON rate_limits (expire);

  -- A trigger publishes the event in the transaction of the change, also when a cascade causes it.
  CREATE FUNCTION publish_devices_changed() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM pg_notify(
      'crosslane_events',
      json_build_object('type', 'devices_changed', 'userId', coalesce(NEW.user_id, OLD.user_id))::text
    );
    RETURN NULL;
  END $$;
  CREATE TRIGGER devices_changed AFTER INSERT OR UPDATE OR DELETE ON devices
    FOR EACH ROW EXECUTE FUNCTION publish_devices_changed();
  CREATE TRIGGER devices_changed AFTER INSERT OR DELETE ON presence
    FOR EACH ROW EXECUTE FUNCTION publish_devices_changed();
`;

const MIGRATIONS: Record<string, Migration> = {
  '001_initial_schema': {
    async up(database) {
      await INITIAL_SCHEMA.execute(database);
    },
  },
};

/** Kysely holds an advisory lock while it migrates, so instances may start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('migration failed', { cause: error });
}
