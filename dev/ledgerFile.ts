import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { LedgerPayment } from '../test/stand-ins/switch/ledger';

const LEDGER_PATH = 'node_modules/.cache/trundle/payments.json';

/**
 * Loads `ledger` from disk and saves it on exit. The dev database outlives the process, so the
 * payment stand-in must still know the payments of its live orders after a restart.
 */
export function persistLedger(ledger: Map<string, LedgerPayment>) {
  if (existsSync(LEDGER_PATH)) {
    const payments: LedgerPayment[] = JSON.parse(readFileSync(LEDGER_PATH, 'utf8'));
    for (const payment of payments) ledger.set(payment.id, payment);
  }
  process.once('exit', () => {
    mkdirSync(dirname(LEDGER_PATH), { recursive: true });
    writeFileSync(LEDGER_PATH, JSON.stringify([...ledger.values()]));
  });
}
