import { createElement, type ComponentChildren, type JSX } from 'preact';
import { useId } from 'preact/hooks';
import { usePageContext } from '../page-context.ts';
import { useField } from './form.tsx';
import { Icon } from './icon.tsx';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

export interface Choice {
  value: string;
  label: ComponentChildren;
  hint?: string;
}

interface TextFieldProps extends FieldProps {
  type?: 'text' | 'email' | 'datetime-local';
  inputMode?: 'numeric' | 'decimal';
  autocomplete?: string;
  autofocus?: boolean;
}

interface ControlAttributes {
  id: string;
  name: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

export function TextField({ name, label, hint, ...inputAttributes }: TextFieldProps): JSX.Element {
  const [value] = useField(name).values;
  return (
    <Field name={name} label={label} hint={hint}>
      {(attributes) =>
        // Preact's JSX types accept only a literal `type`, not a union.
        createElement('input', { autocomplete: 'off', ...inputAttributes, ...attributes, value })
      }
    </Field>
  );
}

export function AmountField({ label, ...props }: FieldProps): JSX.Element {
  const { currency } = usePageContext().region;
  return <TextField {...props} label={`${label} (${currency})`} inputMode="decimal" />;
}

export function TextAreaField(props: FieldProps): JSX.Element {
  const [value] = useField(props.name).values;
  return (
    <Field {...props}>{(attributes) => <textarea {...attributes} rows={5} value={value} />}</Field>
  );
}

/** Checked when its value in the form state is `'on'`. */
export function CheckboxField({ name, label, hint }: FieldProps): JSX.Element {
  return <ChoiceInput type="checkbox" name={name} choice={{ value: 'on', label, hint }} />;
}

export function ChoiceGroup({
  name,
  label,
  hint,
  type,
  choices,
}: FieldProps & { type: 'radio' | 'checkbox'; choices: Choice[] }): JSX.Element {
  const messageId = useId();
  return (
    <fieldset class="field" aria-describedby={messageId}>
      <legend>{label}</legend>
      <div class="choice-group">
        {choices.map((choice) => (
          <ChoiceInput type={type} name={name} choice={choice} />
        ))}
      </div>
      <FieldMessage id={messageId} name={name} hint={hint} />
    </fieldset>
  );
}

export function ChoiceInput({
  type,
  name,
  choice,
}: {
  type: 'radio' | 'checkbox';
  name: string;
  choice: Choice;
}): JSX.Element {
  const { values } = useField(name);
  return (
    <label class="choice">
      <input type={type} name={name} value={choice.value} checked={values.includes(choice.value)} />
      <span>
        {choice.label}
        {choice.hint && <small>{choice.hint}</small>}
      </span>
    </label>
  );
}

export function HiddenField({ name }: { name: string }): JSX.Element {
  const { values } = useField(name);
  return (
    <>
      {values.map((value) => (
        <input type="hidden" name={name} value={value} />
      ))}
    </>
  );
}

export function FieldMessage({
  id,
  name,
  hint,
}: {
  id: string;
  name: string;
  hint?: string;
}): JSX.Element {
  const { error } = useField(name);
  if (!error) return <small id={id}>{hint}</small>;
  return (
    <small id={id} class="field-error" role="alert">
      <Icon name="mdiAlertCircleOutline" />
      {error}
    </small>
  );
}

function Field({
  name,
  label,
  hint,
  children,
}: FieldProps & { children: (attributes: ControlAttributes) => JSX.Element }): JSX.Element {
  const id = useId();
  const messageId = useId();
  const { error } = useField(name);
  return (
    <div class="field">
      <label for={id}>{label}</label>
      {children({ id, name, 'aria-invalid': Boolean(error), 'aria-describedby': messageId })}
      <FieldMessage id={messageId} name={name} hint={hint} />
    </div>
  );
}
