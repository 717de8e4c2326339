import tokens from '@vialo/design-tokens/tokens.json' with { type: 'json' };
import type { ComponentChildren, VNode } from 'preact';
import { TEST_CARDS, type TestCardName } from './test-cards.ts';

function formatCustomProperties(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join('');
}

const STYLESHEET = `
  :root { ${formatCustomProperties(tokens.colors.light)} color-scheme: light dark; }
  @media (prefers-color-scheme: dark) { :root { ${formatCustomProperties(tokens.colors.dark)} } }
  body { max-width: 420px; margin: 0 auto; padding: 32px 16px; background: var(--background);
    color: var(--text); font: 15px/21px system-ui, sans-serif; }
  h1 { margin: 16px 0 4px; font-size: 28px; line-height: 34px; }
  p, small { color: var(--text-secondary); }
  small { display: block; font-size: 13px; }
  mark { padding: 4px 10px; border-radius: 99px; background: var(--warning-subtle);
    color: var(--warning); font-size: 13px; font-weight: 600; }
  form { display: grid; gap: 10px; }
  label { display: flex; gap: 14px; align-items: center; padding: 14px 16px; border-radius: 16px;
    border: 2px solid transparent; background: var(--surface); }
  label:has(:checked) { border-color: var(--brand); }
  input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--brand); }
  button { height: 52px; border: 0; border-radius: 12px; background: var(--brand);
    color: var(--on-brand); font: inherit; font-weight: 600; }
  button + button { background: none; color: var(--brand); }
`;

function Page(props: { title: string; text: string; children: ComponentChildren }): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{props.title}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLESHEET }} />
      </head>
      <body>
        <mark>Payment simulator</mark>
        <h1>{props.title}</h1>
        <p>{props.text}</p>
        <form method="post">{props.children}</form>
      </body>
    </html>
  );
}

export function CardPage(): VNode {
  return (
    <Page title="Add a card" text="Choose a test card. No money is moved.">
      {Object.entries(TEST_CARDS).map(([name, card], index) => (
        <label key={name}>
          <input type="radio" name="cardName" value={name} checked={index === 0} />
          <span>
            <strong>
              {card.brand} ···· {card.last4}
            </strong>
            <small>{card.label}</small>
          </span>
        </label>
      ))}
      <button name="action" value="save">
        Save card
      </button>
      <button name="action" value="refuse">
        Have the bank refuse it
      </button>
    </Page>
  );
}

export function AuthenticationPage({ cardName }: { cardName: TestCardName }): VNode {
  return (
    <Page title="Confirm with your bank" text="Your bank asks you to approve this card for Vialo.">
      <input type="hidden" name="cardName" value={cardName} />
      <button name="action" value="authenticate">
        Approve
      </button>
      <button name="action" value="refuse">
        Refuse
      </button>
    </Page>
  );
}
