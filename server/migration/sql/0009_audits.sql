-- A node_path holds the ids of the folders from the top level down, and then of the location, as
-- they were when the row was made. It is empty for the inventory's top level. The user ids have no
-- foreign key, because an audit outlives the accounts that took part in it.

CREATE TABLE audits (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL REFERENCES inventories ON DELETE CASCADE,
    name text NOT NULL,
    node_path uuid[] NOT NULL,
    expected_count integer NOT NULL,
    started_at timestamptz NOT NULL,
    started_by uuid NOT NULL,
    finished_at timestamptz,
    finished_by uuid,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((finished_at IS NULL) = (finished_by IS NULL))
);
CREATE INDEX ON audits (workspace_id, updated_at);
CREATE INDEX ON audits (inventory_id);

CREATE TABLE audit_chunks (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL,
    audit_id uuid NOT NULL REFERENCES audits ON DELETE CASCADE,
    asset_groups jsonb NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON audit_chunks (workspace_id, updated_at);
CREATE INDEX ON audit_chunks (audit_id);

CREATE TABLE audit_observations (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL,
    audit_id uuid NOT NULL REFERENCES audits ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('scan', 'manual', 'undo')),
    asset_id uuid REFERENCES assets ON DELETE CASCADE,
    code text,
    node_path uuid[] NOT NULL,
    undone_observation_id uuid REFERENCES audit_observations ON DELETE CASCADE,
    observed_at timestamptz NOT NULL,
    observed_by uuid NOT NULL,
    is_late boolean NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((asset_id IS NULL) <> (code IS NULL)),
    CHECK ((kind = 'undo') = (undone_observation_id IS NOT NULL))
);
CREATE INDEX ON audit_observations (workspace_id, updated_at);
CREATE INDEX ON audit_observations (audit_id);
CREATE INDEX ON audit_observations (asset_id);
CREATE INDEX ON audit_observations (undone_observation_id) WHERE undone_observation_id IS NOT NULL;

ALTER TABLE export_jobs ADD COLUMN audit_id uuid;
