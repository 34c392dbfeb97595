import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Endpoints } from '../endpoints';

const accountsExportSchema = z.object({
  users: z.array(z.object({ localId: z.string(), validSince: z.string().default('0') })),
});

/**
 * The Auth emulator sets each imported account's `validSince` to the time of the import, which
 * revokes its sessions. This writes the exported values back.
 */
export async function restoreSessions(
  { projectId, ports }: Endpoints,
  importDirectory: string,
): Promise<void> {
  const exportPath = path.join(importDirectory, 'auth_export/accounts.json');
  const { users } = accountsExportSchema.parse(JSON.parse(readFileSync(exportPath, 'utf8')));
  const updateUrl = `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:update`;

  for (const user of users) {
    const response = await fetch(updateUrl, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify(user),
    });
    if (!response.ok) {
      throw new Error(`accounts:update returned ${response.status} for localId (${user.localId})`);
    }
  }
}
