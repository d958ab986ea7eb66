import type { PushMessage } from '@trundle/shared/api/push';
import type { PushService } from '../types';

/** The part of push that differs by platform: the system's own notifications. */
export interface Notifier extends Omit<PushService, 'register' | 'onMessage'> {
  /** Called only with permission. Showing the same message again replaces it. */
  show(message: PushMessage): Promise<void>;
  /** Removes every message that is still on show. */
  clear(): Promise<void>;
}
