CREATE TABLE imports (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    inventory_id uuid NOT NULL REFERENCES inventories ON DELETE CASCADE,
    file_name text NOT NULL,
    status text NOT NULL,
    failure_reason text,
    read_options jsonb NOT NULL,
    mapping jsonb NOT NULL,
    row_count integer NOT NULL,
    created_count integer NOT NULL,
    updated_count integer NOT NULL,
    skipped_count integer NOT NULL,
    rejected_count integer NOT NULL,
    warning_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON imports (workspace_id, inventory_id, created_at);
CREATE INDEX ON imports (expires_at);

CREATE TABLE import_problems (
    import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
    severity text NOT NULL,
    sequence_number integer NOT NULL,
    problem jsonb NOT NULL,
    PRIMARY KEY (import_id, severity, sequence_number)
);
