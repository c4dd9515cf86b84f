-- Records are deleted by setting deleted_at. The ON DELETE actions run only when a whole workspace
-- is removed. Each (workspace_id, updated_at) index serves GET /sync.

CREATE TABLE inventories (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    client_label text,
    site_kind text NOT NULL
        CHECK (site_kind IN ('customer', 'project', 'plant', 'office', 'warehouse')),
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON inventories (workspace_id, updated_at);

CREATE TABLE folders (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL REFERENCES inventories ON DELETE CASCADE,
    parent_id uuid REFERENCES folders ON DELETE CASCADE,
    name text NOT NULL,
    sort_index integer NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON folders (workspace_id, updated_at);
CREATE INDEX ON folders (inventory_id);
CREATE INDEX ON folders (parent_id);

CREATE TABLE locations (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL REFERENCES inventories ON DELETE CASCADE,
    folder_id uuid REFERENCES folders ON DELETE CASCADE,
    name text NOT NULL,
    note text,
    sort_index integer NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON locations (workspace_id, updated_at);
CREATE INDEX ON locations (inventory_id);
CREATE INDEX ON locations (folder_id);

CREATE TABLE asset_types (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name text NOT NULL,
    icon text NOT NULL,
    field_defs jsonb NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON asset_types (workspace_id, updated_at);

CREATE TABLE assets (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL REFERENCES inventories ON DELETE CASCADE,
    folder_id uuid REFERENCES folders ON DELETE CASCADE,
    location_id uuid REFERENCES locations ON DELETE CASCADE,
    type_id uuid NOT NULL REFERENCES asset_types ON DELETE CASCADE,
    name text NOT NULL,
    description text NOT NULL,
    brand text,
    model text,
    serial_number text,
    barcode text,
    condition text NOT NULL CHECK (condition IN ('new', 'good', 'fair', 'poor', 'out_of_service')),
    custom_fields jsonb NOT NULL,
    qr_token text NOT NULL,
    tag text NOT NULL,
    is_public boolean NOT NULL,
    photos jsonb NOT NULL,
    captured_at timestamptz,
    created_at timestamptz NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON assets (workspace_id, updated_at);
CREATE INDEX ON assets (inventory_id, updated_at);
CREATE INDEX ON assets (folder_id) WHERE folder_id IS NOT NULL;
CREATE INDEX ON assets (location_id) WHERE location_id IS NOT NULL;
CREATE INDEX ON assets (type_id);

CREATE TABLE history_entries (
    id uuid PRIMARY KEY,
    asset_id uuid NOT NULL REFERENCES assets ON DELETE CASCADE,
    user_id uuid NOT NULL,
    action text NOT NULL,
    diff jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON history_entries (asset_id, created_at);

CREATE TABLE labels (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    token text COLLATE "C" NOT NULL UNIQUE,
    asset_id uuid REFERENCES assets ON DELETE CASCADE,
    inventory_id uuid,
    is_implicit boolean NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((asset_id IS NULL) = (inventory_id IS NULL))
);
CREATE INDEX ON labels (workspace_id, updated_at) WHERE NOT is_implicit;
CREATE INDEX ON labels (asset_id);

-- asset_id has no foreign key, because photos are uploaded before their asset.
CREATE TABLE uploads (
    storage_key uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    asset_id uuid NOT NULL,
    slot text NOT NULL CHECK (slot IN ('equipment', 'nameplate', 'detail', 'incident')),
    width integer NOT NULL,
    height integer NOT NULL,
    content_hash bytea,
    uploaded_by uuid,
    expires_at timestamptz
);
CREATE INDEX ON uploads (workspace_id, asset_id);
CREATE INDEX ON uploads (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE analyses (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL,
    asset_id uuid NOT NULL REFERENCES assets ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('queued', 'running', 'done', 'failed', 'no_credit')),
    failure_reason text CHECK (failure_reason IN ('no_text', 'timeout', 'error', 'cancelled')),
    proposals jsonb NOT NULL,
    text_lines jsonb NOT NULL,
    model text NOT NULL,
    credits_used integer NOT NULL,
    created_at timestamptz NOT NULL,
    finished_at timestamptz,
    reviewed_at timestamptz,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((finished_at IS NULL) = (status IN ('queued', 'running')))
);
CREATE INDEX ON analyses (workspace_id, updated_at);
CREATE INDEX ON analyses (asset_id);
CREATE UNIQUE INDEX ON analyses (workspace_id, asset_id) WHERE finished_at IS NULL;

CREATE TABLE incidents (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL,
    asset_id uuid NOT NULL REFERENCES assets ON DELETE CASCADE,
    priority text NOT NULL CHECK (priority IN ('low', 'medium', 'high', 'critical')),
    description text NOT NULL,
    photo_key uuid,
    reporter_contact text,
    status text NOT NULL CHECK (status IN ('open', 'in_progress', 'resolved')),
    source text NOT NULL CHECK (source IN ('app', 'public')),
    note text,
    created_at timestamptz NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON incidents (workspace_id, updated_at);
CREATE INDEX ON incidents (asset_id);
