import { useState, type JSX } from 'react';
import { FilterChip } from '../../../components/inputs/FilterChip';
import { MenuSheet } from '../../../components/modals/MenuSheet';

interface ChoiceFilterProps<Value> {
  name: string;
  /** The title of the option that removes the filter. */
  anyTitle: string;
  options: { value: Value; title: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet with the values of one filter. */
export function ChoiceFilter<Value extends string>({
  name,
  anyTitle,
  options,
  value,
  onChange,
}: ChoiceFilterProps<Value>): JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  const selectedTitle = options.find((option) => option.value === value)?.title;
  return (
    <>
      <FilterChip
        text={selectedTitle ?? name}
        label={`${name}: ${selectedTitle ?? anyTitle}`}
        isSelected={value !== undefined}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={name}
          items={[{ value: undefined, title: anyTitle }, ...options].map(
            (option) => ({
              kind: 'choice',
              title: option.title,
              isChecked: option.value === value,
              onPress: () => onChange(option.value),
            }),
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
