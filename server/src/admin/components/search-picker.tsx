import type { JSX } from 'preact';
import { useId } from 'preact/hooks';
import { z } from 'zod';
import { ChoiceInput, FieldMessage, type Choice, type FieldProps } from './fields.tsx';
import { useField } from './form.tsx';
import { Icon } from './icon.tsx';

const MAX_RESULT_COUNT = 12;
const MAX_QUERY_LENGTH = 100;

export const searchRouteOptions = {
  schema: { querystring: z.object({ query: z.string().max(MAX_QUERY_LENGTH).default('') }) },
};

interface ChoiceListProps {
  name: string;
  type: 'radio' | 'checkbox';
  choices: Choice[];
}

interface SearchPickerProps extends FieldProps, ChoiceListProps {
  searchLabel: string;
  /** A route that answers `?query=` with a SearchResults fragment. */
  searchPath: string;
}

/** Picks from a list that is too long to render. `choices` are the selected ones. */
export function SearchPicker({
  name,
  label,
  hint,
  type,
  choices,
  searchLabel,
  searchPath,
}: SearchPickerProps): JSX.Element {
  const messageId = useId();
  const { error } = useField(name);
  return (
    <fieldset class="field picker" data-search-path={searchPath}>
      <legend>{label}</legend>
      <div class="choice-group picker-selection">
        {choices.map((choice) => (
          <ChoiceInput type={type} name={name} choice={choice} />
        ))}
      </div>
      <div class="picker-search">
        <Icon name="mdiMagnify" />
        <input
          type="search"
          autocomplete="off"
          maxLength={MAX_QUERY_LENGTH}
          placeholder={searchLabel}
          aria-label={searchLabel}
          aria-invalid={Boolean(error)}
          aria-describedby={messageId}
        />
      </div>
      <div class="picker-results" aria-live="polite" />
      <FieldMessage id={messageId} name={name} hint={hint} />
      <script type="module" src="/admin/assets/search-picker.js" />
    </fieldset>
  );
}

export function SearchResults({ name, type, choices }: ChoiceListProps): JSX.Element {
  return (
    <>
      {choices.slice(0, MAX_RESULT_COUNT).map((choice) => (
        <ChoiceInput type={type} name={name} choice={choice} />
      ))}
      {choices.length === 0 && <small>Nothing matches. Check the spelling.</small>}
      {choices.length > MAX_RESULT_COUNT && (
        <small>{choices.length - MAX_RESULT_COUNT} more. Keep typing to narrow the list.</small>
      )}
    </>
  );
}
