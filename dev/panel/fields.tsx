import type { JSX, ReactNode } from 'react';

interface SectionProps {
  title: string;
  isOpen?: boolean;
  children: ReactNode;
}

export function Section({
  title,
  isOpen,
  children,
}: SectionProps): JSX.Element {
  return (
    <details open={isOpen}>
      <summary>{title}</summary>
      {children}
    </details>
  );
}

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: Value): void;
}

export function SelectField<Value>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>): JSX.Element {
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={(event) => onChange(options[event.target.selectedIndex])}
      >
        {options.map((option) => (
          <option key={String(option)} value={String(option)}>
            {option?.toLocaleString() ?? 'unknown'}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A label and the options of each key. A key without options is a checkbox. */
export type FieldTable<Values> = {
  [Key in keyof Values]?: [label: string, options?: readonly Values[Key][]];
};

interface FieldListProps<Values> {
  fields: FieldTable<Values>;
  values: Values;
  onChange(changes: Partial<Values>): void;
}

export function FieldList<Values>({
  fields,
  values,
  onChange,
}: FieldListProps<Values>): JSX.Element[] {
  const entries = Object.entries(fields) as [string, [string, unknown[]?]][];
  return entries.map(([key, [label, options]]) => {
    const value = values[key as keyof Values];
    const setValue = (newValue: unknown): void =>
      onChange({ [key]: newValue } as Partial<Values>);
    return options ? (
      <SelectField
        key={key}
        {...{ label, value, options }}
        onChange={setValue}
      />
    ) : (
      <label key={key}>
        {label}
        <input
          type="checkbox"
          checked={Boolean(value)}
          onChange={(event) => setValue(event.target.checked)}
        />
      </label>
    );
  });
}
