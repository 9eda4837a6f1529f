import { type ReactNode, useId } from 'react';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label?: string; disabled?: boolean }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const id = useId();
  return (
    <div role="radiogroup" aria-labelledby={id} className="row">
      <span id={id}>{label}</span>
      <div className="segments">
        {options.map(option => (
          <label key={option.value}>
            <input
              type="radio"
              name={id}
              checked={option.value === value}
              disabled={option.disabled}
              onChange={() => onChange(option.value)}
            />
            <span>{option.label ?? option.value}</span>
          </label>
        ))}
      </div>
    </div>
  );
}
