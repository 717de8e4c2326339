import { createContext, type ComponentChildren, type JSX } from 'preact';
import { useContext } from 'preact/hooks';
import type { FormState } from '../form-state.ts';
import { usePageContext } from '../page-context.ts';

interface FormProps {
  action: string;
  state?: FormState;
  /** A question that staff must confirm before the form is sent. */
  confirmation?: string;
  /** Asks before leaving the page while the form has unsent input. */
  confirmsDiscard?: boolean;
  children: ComponentChildren;
}

const EMPTY_FORM: FormState = { values: {} };
const FormContext = createContext(EMPTY_FORM);

/** Adds the CSRF token, and gives each field inside its value and error from `state`. */
export function Form({
  action,
  state = EMPTY_FORM,
  confirmation,
  confirmsDiscard,
  children,
}: FormProps): JSX.Element {
  const { csrfToken } = usePageContext();
  return (
    <form
      action={action}
      method="post"
      data-confirmation={confirmation}
      data-confirms-discard={confirmsDiscard}
      data-unsaved={confirmsDiscard && state.isSubmitted}
    >
      <input type="hidden" name="_csrf" value={csrfToken} />
      <FormContext.Provider value={state}>{children}</FormContext.Provider>
    </form>
  );
}

export function useField(name: string): { values: string[]; error: string | undefined } {
  const { values, errors } = useContext(FormContext);
  return { values: [values[name] ?? []].flat(), error: errors?.[name] };
}
