import type { ComponentChildren, JSX } from 'preact';
import type { Account } from '../db/account';
import { STYLES } from './styles';

interface Props {
  title: string;
  /** Whose page it is: her name heads it, and a practice account is marked. */
  account?: Account;
  /** Heads a page that is nobody's. */
  banner?: string;
  children: ComponentChildren;
}

export function Layout({ title, account, banner = 'Direct Sales Manager', children }: Props): JSX.Element {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>
        <header>
          {account?.practice ? <p class="practice">Practice account: no real money or goods</p> : null}
          <p>{account?.settings.displayName ?? banner}</p>
        </header>
        <main>
          <h1>{title}</h1>
          {children}
        </main>
      </body>
    </html>
  );
}
