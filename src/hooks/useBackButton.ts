import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Replaces the default action of Android's Back while `isEnabled`. */
export function useBackButton(onBack: () => void, isEnabled: boolean = true): void {
  const { backButton } = useServices().device;
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? backButton.subscribe(() => handleBack()) : undefined),
    [backButton, isEnabled],
  );
}
