/** @jsxImportSource react */
import { useEffect, useState } from 'react';
import type { ReceivedMail } from '../../../test/stand-ins/inbox';

export default function Inbox() {
  const [mails, setMails] = useState<ReceivedMail[] | null>([]);

  useEffect(() => {
    const read = () =>
      fetch('/dev/inbox')
        .then(response => response.json())
        .then(setMails, () => setMails(null));
    const timer = setInterval(read, 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <section aria-label="Inbox">
      <h2>Inbox</h2>
      {!mails && <p>The dev server has stopped.</p>}
      {mails?.length === 0 && <p>Sign-in codes and receipts for every address arrive here.</p>}
      {mails
        ?.map((mail, index) => (
          <details key={index} open={index === mails.length - 1}>
            <summary>
              <b>{mail.subject}</b> to {mail.to}
            </summary>
            <pre>{mail.text}</pre>
          </details>
        ))
        .reverse()}
    </section>
  );
}
