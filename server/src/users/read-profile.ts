import type { Profile } from '@trundle/shared/api/account';
import { unauthorised } from '../common/api-error';
import type { Sql } from '../database/database.service';
import { buildJsonObject } from '../database/json.sql';

const PROFILE = `
  SELECT ${buildJsonObject(
    'u',
    ['id', 'email', 'name', 'phone', 'defaultAddress', 'nearbyAlerts', 'alertRadiusKm'],
    { vendorId: '(SELECT id FROM vendors WHERE owner_user_id = u.id)' },
  )} AS profile
  FROM users u WHERE u.id = $1`;

export async function readProfile(sql: Sql, userId: string): Promise<Profile> {
  const [row] = await sql.rows<{ profile: Profile }>(PROFILE, [userId]);
  if (!row) throw unauthorised();
  return row.profile;
}
