import { unauthorised } from '../common/api-error';
import type { Tx } from '../database/database.service';
import { User } from './entities/user.entity';

/** Makes changes to one account take turns. */
export async function lockUser(tx: Tx, id: string): Promise<User> {
  const user = await tx.manager.findOne(User, {
    where: { id },
    lock: { mode: 'for_no_key_update' },
  });
  if (!user) throw unauthorised();
  return user;
}
