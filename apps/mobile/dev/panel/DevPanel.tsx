import type { ReactNode } from 'react';
import type { DevApp } from '../replay';
import { Mailbox } from './Mailbox';
import { Obstacles } from './Obstacles';
import { PhoneSettings } from './PhoneSettings';
import { Replay } from './Replay';

const DEMO_ACCOUNTS = {
  'driver@demo.example': 'Twelve weeks of trips',
  'manager@demo.example': 'Manages the company',
  'depot@demo.example': 'Manages one depot',
  'new@demo.example': 'First sign-in',
};

export function DevPanel({ app }: { app: DevApp }): ReactNode {
  return (
    <>
      <header>
        <h1>Fleet Driving preview</h1>
        <p>The phone app on the real API. This panel is not part of it.</p>
      </header>
      <section>
        <h2>Demo accounts</h2>
        <p>
          Press Sign in, enter an address in the window that opens, then the code from the mailbox.
        </p>
        {Object.entries(DEMO_ACCOUNTS).map(([address, purpose]) => (
          <div key={address} className="line">
            <code>{address}</code>
            <small>{purpose}</small>
          </div>
        ))}
      </section>
      <Mailbox url={`${app.services.apiUrl}/dev/mailbox`} />
      <Replay app={app} />
      <PhoneSettings />
      <Obstacles />
    </>
  );
}
