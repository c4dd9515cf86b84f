CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- One narrow row for each asset that is not deleted. Lists, searches and statistics scan this table
-- instead of assets. The server computes search_text and the sort keys.
CREATE TABLE search_entries (
    asset_id uuid PRIMARY KEY REFERENCES assets ON DELETE CASCADE,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL,
    type_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    node_id uuid,
    search_text text COLLATE "C" NOT NULL,
    condition text NOT NULL,
    condition_key text COLLATE "C" NOT NULL,
    name_key text COLLATE "C" NOT NULL,
    tag_key text COLLATE "C" NOT NULL,
    serial_number_key text COLLATE "C" NOT NULL,
    brand_key text COLLATE "C" NOT NULL,
    model_key text COLLATE "C" NOT NULL,
    unindexed_keys jsonb NOT NULL
);

-- Every search reads the whole pending list, which holds 4 MB by default.
CREATE INDEX search_text_index ON search_entries USING gin (search_text gin_trgm_ops)
    WITH (gin_pending_list_limit = 1024);
CREATE INDEX ON search_entries (node_id, created_at, asset_id);
CREATE INDEX ON search_entries (inventory_id, created_at, asset_id);
CREATE INDEX ON search_entries (workspace_id, created_at, asset_id);
CREATE INDEX ON search_entries (workspace_id, updated_at, asset_id);
CREATE INDEX ON search_entries (workspace_id, condition_key, asset_id);
CREATE INDEX ON search_entries (workspace_id, name_key, asset_id);
CREATE INDEX ON search_entries (workspace_id, tag_key, asset_id);
CREATE INDEX ON search_entries (workspace_id, serial_number_key, asset_id);
CREATE INDEX ON search_entries (workspace_id, brand_key, asset_id);
CREATE INDEX ON search_entries (workspace_id, model_key, asset_id);

CREATE INDEX ON analyses (workspace_id) WHERE reviewed_at IS NULL;
