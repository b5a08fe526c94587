import { useEffect, useState, type ReactNode } from 'react';
import { exhaustMap, timer } from 'rxjs';
import { z } from 'zod';
import { listenTo } from '../browser/phoneSettings';

const CHECK_EVERY_MS = 1000;
const SHOWN_MESSAGES = 2;

const messagesSchema = z.array(
  z.object({
    to: z.string(),
    subject: z.string(),
    receivedAt: z.string(),
    code: z.string().nullable(),
  }),
);
type Messages = z.infer<typeof messagesSchema>;

export function Mailbox({ url }: { url: string }): ReactNode {
  const [messages, setMessages] = useState<Messages | null>([]);
  useEffect(
    () =>
      listenTo(timer(0, CHECK_EVERY_MS).pipe(exhaustMap(() => fetchMessages(url))), setMessages),
    [url],
  );

  return (
    <section aria-label="Mailbox">
      <header className="line">
        <h2>Mailbox</h2>
        <a href={url} target="_blank">
          All mail
        </a>
      </header>
      {messages === null && <p>The API is not answering.</p>}
      {messages?.length === 0 && <p>No mail yet.</p>}
      {messages?.slice(0, SHOWN_MESSAGES).map(({ to, subject, receivedAt, code }) => (
        <div key={receivedAt + to} className="mail line">
          <small>{to}</small>
          {code ? <code>{code}</code> : subject}
        </div>
      ))}
    </section>
  );
}

async function fetchMessages(url: string): Promise<Messages | null> {
  try {
    const response = await fetch(url);
    return messagesSchema.parse(await response.json());
  } catch {
    return null;
  }
}
