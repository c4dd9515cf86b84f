CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key text COLLATE "C" NOT NULL,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    request_hash bytea NOT NULL,
    response_status integer NOT NULL,
    response_body text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (expires_at);

-- workspace_id has no foreign key, because a job removes the media of a removed workspace.
CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    workspace_id uuid NOT NULL,
    payload jsonb NOT NULL,
    round bigint NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    lease_id uuid,
    available_at timestamptz NOT NULL
);
CREATE INDEX ON jobs (kind, round);
CREATE INDEX ON jobs (workspace_id, kind, round);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    request_timestamps timestamptz[] NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Holds exactly one row.
CREATE TABLE sync_epoch (id uuid PRIMARY KEY);
CREATE UNIQUE INDEX ON sync_epoch ((true));
INSERT INTO sync_epoch VALUES (gen_random_uuid());
