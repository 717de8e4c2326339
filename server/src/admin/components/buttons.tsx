import type { ComponentChildren, JSX } from 'preact';
import { Icon, type IconName } from './icon.tsx';

interface ButtonProps {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
  /** What the button acts on. Screen readers hear it after a label that several rows share. */
  subject?: string;
  children: ComponentChildren;
}

/** Submits its form, to `formAction` when that is given. */
export function Button({
  variant = 'primary',
  formAction,
  ...content
}: ButtonProps & { formAction?: string }): JSX.Element {
  return (
    <button class={`button button-${variant}`} formAction={formAction}>
      <ButtonContent {...content} />
    </button>
  );
}

export function LinkButton({
  variant = 'primary',
  href,
  ...content
}: ButtonProps & { href: string }): JSX.Element {
  return (
    <a class={`button button-${variant}`} href={href}>
      <ButtonContent {...content} />
    </a>
  );
}

/** A row of buttons. */
export function Actions({ children }: { children: ComponentChildren }): JSX.Element {
  return <div class="actions">{children}</div>;
}

export function FormActions({
  submitLabel,
  cancelPath,
}: {
  submitLabel: string;
  cancelPath: string;
}): JSX.Element {
  return (
    <Actions>
      <Button>{submitLabel}</Button>
      <LinkButton href={cancelPath} variant="secondary">
        Cancel
      </LinkButton>
    </Actions>
  );
}

function ButtonContent({ icon, subject, children }: ButtonProps): JSX.Element {
  return (
    <>
      {icon && <Icon name={icon} />}
      {children}
      {subject && <span class="visually-hidden">: {subject}</span>}
    </>
  );
}
