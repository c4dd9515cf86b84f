-- The default is the server's key for a missing value, which sorts after every other key.
ALTER TABLE search_entries
    ADD COLUMN barcode_key text COLLATE "C" NOT NULL DEFAULT U&'\+10FFFF',
    ADD COLUMN captured_at_key text COLLATE "C" NOT NULL DEFAULT U&'\+10FFFF';

UPDATE search_entries
SET barcode_key = coalesce(unindexed_keys ->> 'barcode', barcode_key),
    captured_at_key = coalesce(unindexed_keys ->> 'capturedAt', captured_at_key),
    unindexed_keys = unindexed_keys - ARRAY['barcode', 'capturedAt']
WHERE unindexed_keys ?| ARRAY['barcode', 'capturedAt'];

CREATE INDEX ON search_entries (workspace_id, barcode_key, asset_id);
CREATE INDEX ON search_entries (workspace_id, captured_at_key, asset_id);
CREATE INDEX ON search_entries (type_id, created_at, asset_id);

-- A search in name order scans this index without reading the table. An index row holds at most
-- 2,704 bytes, so entries with a longer text are found through the second one.
CREATE INDEX ON search_entries (workspace_id, name_key, asset_id)
    INCLUDE (inventory_id, search_text) WHERE octet_length(search_text) <= 2000;
CREATE INDEX ON search_entries (workspace_id) WHERE octet_length(search_text) > 2000;
CREATE STATISTICS search_text_size ON (octet_length(search_text)) FROM search_entries;

-- That scan still reads each page of the table that has changed since the last vacuum.
ALTER TABLE search_entries SET (autovacuum_vacuum_scale_factor = 0.01);

-- The server merges the pending list periodically, which keeps that work out of writes. The limit
-- leaves room for several seconds of an import.
ALTER INDEX search_text_index SET (gin_pending_list_limit = 32768);

ANALYZE search_entries;
