/** @jsxImportSource react */
import { useActionState } from 'react';

async function addSamples(_: string, form: FormData): Promise<string> {
  const near = encodeURIComponent(String(form.get('near')));
  return (await fetch(`/dev/samples?near=${near}`, { method: 'PUT' })).json();
}

export default function Samples() {
  const [outcome, add, busy] = useActionState(addSamples, '');
  return (
    <form action={add}>
      <h2>Sample traders</h2>
      <input name="near" aria-label="Near" defaultValue="M1 1AE" required />
      <button disabled={busy}>{busy ? 'Adding…' : 'Add sample traders'}</button>
      <p role="status">{outcome}</p>
    </form>
  );
}
