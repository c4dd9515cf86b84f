import { backdateAssets } from './demo/backdateAssets';
import { createDemoData } from './demo/createDemoData';
import { connectDatabase } from './server/database';
import { WorkspaceClient } from './server/WorkspaceClient';

export const TEST_LOGINS = {
  owner: 'owner@platemark.test',
  editor: 'editor@platemark.test',
  viewer: 'viewer@platemark.test',
};

/** Reads the database, because signing in at every start would use up the owner's sign-in codes. */
export async function hasDemoWorkspace(databaseUrl: string): Promise<boolean> {
  const database = await connectDatabase(databaseUrl);
  try {
    const result = await database.query('SELECT 1 FROM users WHERE email = $1', [
      TEST_LOGINS.owner,
    ]);
    return result.rows.length > 0;
  } finally {
    await database.end();
  }
}

export async function seedDemoWorkspace(apiUrl: string, databaseUrl: string): Promise<void> {
  const owner = await WorkspaceClient.signIn(apiUrl, {
    email: TEST_LOGINS.owner,
    workspaceName: 'Northgate Facilities',
  });
  await owner.setPlan('pro', 50);
  const inventoryId = await createDemoData(owner);
  await backdateAssets(databaseUrl, owner.session.workspaceId);
  await owner.addMember({ email: TEST_LOGINS.editor, role: 'editor' });
  await owner.addMember({ email: TEST_LOGINS.viewer, role: 'viewer', inventoryIds: [inventoryId] });
}
