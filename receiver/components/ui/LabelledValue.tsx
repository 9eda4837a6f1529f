import { type ReactNode, useId } from 'react';

interface LabelledValueProps {
  label: string;
  value: string;
  className?: string;
}

export function LabelledValue({ label, value, className = '' }: LabelledValueProps): ReactNode {
  const id = useId();
  return (
    <div className={`labelled-value ${className}`}>
      <label htmlFor={id}>{label}</label>
      <output id={id}>{value}</output>
    </div>
  );
}
