import { createContext, type ComponentChildren, type JSX } from 'preact';
import { useContext } from 'preact/hooks';
import type { FormState } from '../form-state.ts';
import { usePageContext } from '../page-context.ts';
import { Icon } from './icon.tsx';

interface FormProps {
  action: string;
  method?: 'get' | 'post';
  state?: FormState;
  /** A question that staff must confirm before the form is sent. */
  confirmation?: string;
  children: ComponentChildren;
}

interface ButtonProps {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: string;
  children: ComponentChildren;
}

const EMPTY_FORM: FormState = { values: {} };
const FormContext = createContext(EMPTY_FORM);

/** Adds the CSRF token, and gives each field inside its value and error from `state`. */
export function Form({
  action,
  method = 'post',
  state = EMPTY_FORM,
  confirmation,
  children,
}: FormProps): JSX.Element {
  const { csrfToken } = usePageContext();
  return (
    <form action={action} method={method} data-confirmation={confirmation}>
      {method === 'post' && <input type="hidden" name="_csrf" value={csrfToken} />}
      <FormContext.Provider value={state}>{children}</FormContext.Provider>
    </form>
  );
}

export function useField(name: string): { values: string[]; error: string | undefined } {
  const { values, errors } = useContext(FormContext);
  return { values: [values[name] ?? []].flat(), error: errors?.[name] };
}

/** Submits its form, to `formAction` when that is given. */
export function Button({
  variant = 'primary',
  icon,
  formAction,
  children,
}: ButtonProps & { formAction?: string }): JSX.Element {
  return (
    <button class={`button button-${variant}`} formAction={formAction}>
      {icon && <Icon path={icon} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant = 'primary',
  icon,
  href,
  children,
}: ButtonProps & { href: string }): JSX.Element {
  return (
    <a class={`button button-${variant}`} href={href}>
      {icon && <Icon path={icon} />}
      {children}
    </a>
  );
}

/** A row of buttons. */
export function Actions({ children }: { children: ComponentChildren }): JSX.Element {
  return <div class="actions">{children}</div>;
}
