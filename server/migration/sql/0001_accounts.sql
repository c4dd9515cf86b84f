CREATE TABLE workspaces (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    plan text NOT NULL CHECK (plan IN ('free', 'pro', 'business')),
    plan_expires_at timestamptz,
    credits integer NOT NULL CHECK (credits >= 0),
    currency text NOT NULL,
    last_change_timestamp timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    last_workspace_id uuid,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    failed_attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE members (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
    status text NOT NULL CHECK (status IN ('invited', 'active', 'revoked')),
    inventory_ids uuid[],
    inviter_email text,
    created_at timestamptz NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE UNIQUE INDEX ON members (email, workspace_id) WHERE deleted_at IS NULL;
CREATE INDEX ON members (user_id, workspace_id);
CREATE INDEX ON members (workspace_id, updated_at);

CREATE TABLE credit_transactions (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    reason text NOT NULL CHECK (reason IN ('sign_up', 'analysis', 'purchase', 'operator')),
    amount integer NOT NULL,
    balance_after integer NOT NULL,
    analysis_id uuid UNIQUE,
    store_transaction_id text UNIQUE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON credit_transactions (workspace_id, created_at);

-- Open WebSockets check their access again when a membership or a plan changes.
CREATE FUNCTION notify_member_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_changed', OLD.workspace_id::text);
    RETURN NULL;
END $$;

CREATE TRIGGER member_changed AFTER UPDATE OR DELETE ON members
FOR EACH ROW EXECUTE FUNCTION notify_member_changed();

CREATE FUNCTION notify_plan_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('access_changed', OLD.id::text);
    RETURN NULL;
END $$;

CREATE TRIGGER plan_changed AFTER UPDATE OF plan, plan_expires_at ON workspaces
FOR EACH ROW WHEN ((OLD.plan, OLD.plan_expires_at) IS DISTINCT FROM (NEW.plan, NEW.plan_expires_at))
EXECUTE FUNCTION notify_plan_changed();
