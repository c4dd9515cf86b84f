-- A row outlives its workspace, so that its transaction cannot grant a second time.
CREATE TABLE purchases (
    store text NOT NULL CHECK (store IN ('app_store', 'google_play')),
    transaction_id text NOT NULL,
    original_transaction_id text NOT NULL,
    workspace_id uuid REFERENCES workspaces ON DELETE SET NULL,
    product_id text NOT NULL,
    is_revoked boolean NOT NULL,
    expires_at timestamptz,
    verified_at timestamptz NOT NULL,
    PRIMARY KEY (store, transaction_id)
);
CREATE INDEX ON purchases (original_transaction_id);
CREATE INDEX ON purchases (workspace_id);
