import type { ComponentProps, ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface ButtonProps extends Omit<ComponentProps<'button'>, 'children' | 'className'> {
  label: string;
  icon?: IconType;
  /** Leaves `label` to the tooltip and to screen readers. */
  iconOnly?: boolean;
  variant?: 'primary' | 'secondary' | 'danger';
}

export function Button({
  label,
  icon: Icon,
  iconOnly = false,
  variant = 'secondary',
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      aria-label={iconOnly ? label : undefined}
      title={iconOnly ? label : undefined}
      {...buttonProps}
    >
      {Icon && <Icon aria-hidden />}
      {!iconOnly && label}
    </button>
  );
}
