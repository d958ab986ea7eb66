import { addSeconds } from 'date-fns/addSeconds';
import { Queue } from '../jobs/queue';

export type MailEvent = 'placed' | 'ended' | 'session_moved' | 'allergen_correction';

export const ORDER_MAIL = new Queue<{ orderId: string; about: MailEvent }>('order-mail');

export const MONEY = new Queue<{ orderId: string }>('money');

/** When the reconciler steps in, should a money job queued now never finish. */
export const moneyJobDeadline = () => addSeconds(Date.now(), 60);

/** When to look for a payment that neither the app nor a webhook has reported. */
export const nextPaymentCheck = () => addSeconds(Date.now(), 20);
