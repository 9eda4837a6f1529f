import type { ReactElement, ReactNode } from 'react';

interface ChoiceGroupProps<Value extends string> {
  legend: string;
  choices: [value: Value, label: string][];
  selectedValue: string;
  onSelect(value: Value): void;
  children?: ReactNode;
}

export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>): ReactElement {
  const { legend, choices, selectedValue, onSelect, children } = props;
  return (
    <fieldset>
      <legend>{legend}</legend>
      {choices.map(([value, label]) => (
        <button key={value} aria-pressed={value === selectedValue} onClick={() => onSelect(value)}>
          {label}
        </button>
      ))}
      {children}
    </fieldset>
  );
}
