import { connectDatabase } from '../server/database';

const BACKDATE_SQL = `
  WITH ages AS (
    SELECT id AS asset_id, created_at - captured_at AS age FROM assets
    WHERE workspace_id = $1 AND captured_at IS NOT NULL
  ), history AS (
    UPDATE history_entries SET created_at = created_at - age
    FROM ages WHERE history_entries.asset_id = ages.asset_id
  ), search AS (
    UPDATE search_entries SET created_at = created_at - age
    FROM ages WHERE search_entries.asset_id = ages.asset_id
  )
  UPDATE assets SET created_at = created_at - age FROM ages WHERE id = asset_id`;

/**
 * Moves each asset's creation and history back to its `capturedAt`. The overview's weekly chart
 * counts by `createdAt`, which the API always takes from the server's clock.
 */
export async function backdateAssets(databaseUrl: string, workspaceId: string): Promise<void> {
  const database = await connectDatabase(databaseUrl);
  try {
    await database.query(BACKDATE_SQL, [workspaceId]);
  } finally {
    await database.end();
  }
}
