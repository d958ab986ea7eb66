import { createHash } from 'node:crypto';

export type Operation =
  'create' | 'confirm' | 'sessionTokens' | 'retrieve' | 'capture' | 'cancel' | 'refund';

/** The chance, from 0 to 1, of each thing that can go wrong. */
interface Chances {
  /** Answers 500 without acting. */
  fail?: number;
  /** Acts, then never answers. */
  timeOut?: number;
  /** A confirm or a capture stays `processing` for a while. */
  processing?: number;
  declineCapture?: number;
  pendingRefund?: number;
  declineRefund?: number;
  repeatWebhook?: number;
  /** Holds a webhook back, so that later ones overtake it. */
  reorderWebhook?: number;
  dropWebhook?: number;
}

export interface FaultPlan extends Chances {
  seed?: number;
  /** Limits `fail`, `timeOut` and `processing` to these calls. */
  only?: Operation[];
  /** How long anything held back waits. Left out, it waits for `release()`. */
  lingerMs?: number;
}

/** A number from 0 up to 1 that depends on `parts` alone. */
export const seededChance = (...parts: unknown[]) =>
  createHash('md5').update(parts.join(':')).digest().readUInt32BE() / 2 ** 32;

export class Faults {
  private plan: FaultPlan = {};
  private readonly draws = new Map<string, number>();
  private readonly heldBack = new Set<() => void>();

  set(plan: FaultPlan) {
    this.plan = plan;
  }

  /** Each payment draws its own sequence, so that a seed means the same however calls interleave. */
  strikes(fault: keyof Chances, paymentId: string, operation?: Operation) {
    const { [fault]: chance, only, seed } = this.plan;
    if (!chance || (operation && only && !only.includes(operation))) return false;
    const key = `${paymentId}:${fault}:${operation}`;
    const draw = this.draws.get(key) ?? 0;
    this.draws.set(key, draw + 1);
    return seededChance(seed, key, draw) < chance;
  }

  holdBack(action: () => void) {
    const once = () => void (this.heldBack.delete(once) && action());
    this.heldBack.add(once);
    if (this.plan.lingerMs !== undefined) setTimeout(once, this.plan.lingerMs).unref();
  }

  release() {
    for (const action of [...this.heldBack]) action();
  }
}
