-- requested_by has no foreign key: the row must outlive its user until the file is removed.
CREATE TABLE export_jobs (
    id uuid PRIMARY KEY,
    workspace_id uuid NOT NULL,
    inventory_id uuid NOT NULL REFERENCES inventories ON DELETE CASCADE,
    folder_id uuid,
    requested_by uuid NOT NULL,
    format text NOT NULL CHECK (format IN ('pdf', 'xlsx')),
    include_photos boolean NOT NULL,
    utc_offset_minutes integer NOT NULL,
    status text NOT NULL CHECK (status IN ('queued', 'ready', 'failed')),
    progress double precision NOT NULL,
    asset_count bigint,
    file_name text,
    content_type text,
    byte_count bigint,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON export_jobs (inventory_id);
CREATE INDEX ON export_jobs (expires_at);
