import { useId } from 'react';
import { get, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '#rules';

/** A labelled control of a Form: an input of `type`, a `textarea`, or with `options` a list of `[value, text]`. */
export function Field({ name, label, hint, options, type = 'text', ...props }) {
  const { t, i18n } = useTranslation();
  const { register, formState } = useFormContext();
  const id = useId();
  const problem = get(formState.errors, name)?.message;
  const text = label ?? t(`fields.${name.split('.').at(-1)}`);
  const control = {
    id,
    className: 'control',
    'aria-invalid': Boolean(problem),
    'aria-describedby': `${id}-note`,
    ...props,
    ...register(name),
  };

  if (type === 'checkbox')
    return (
      <label className="flex min-h-11 items-center gap-2 text-sm">
        <input
          {...control}
          type="checkbox"
          className="size-4 shrink-0 accent-forest"
        />
        {text}
      </label>
    );

  function drawControl() {
    if (type === 'textarea') return <textarea rows={4} {...control} />;
    if (!options) return <input type={type} {...control} />;
    return (
      <select {...control}>
        {options.map(([value, optionText]) => (
          <option key={value} value={value}>
            {optionText}
          </option>
        ))}
      </select>
    );
  }

  return (
    <div className="min-w-0 flex-1 space-y-1">
      <label htmlFor={id} className="block text-sm font-medium">
        {text}
      </label>
      {drawControl()}
      <p
        id={`${id}-note`}
        className={`text-xs ${problem ? 'text-danger' : 'text-ink-soft'}`}
      >
        {problem ? describeProblem(problem, i18n.resolvedLanguage) : hint}
      </p>
    </div>
  );
}

export const FieldRow = ({ children }) => (
  <div className="flex flex-col gap-4 sm:flex-row">{children}</div>
);
