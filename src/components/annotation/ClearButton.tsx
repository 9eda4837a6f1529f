import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Surface } from '../../../common/annotation/strokeList';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsDisplayReachable, selectIsModerator } from '../../store/sessionSelectors';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

import { useSurfaceStrokes } from './useSurfaceStrokes';

// So few strokes are quicker to draw again than a dialog is to answer every time.
const MAX_STROKES_WITHOUT_CONFIRMATION = 5;

/** A clear cannot be undone, so it asks before removing many strokes or other people's. */
export function ClearButton({ surface }: { surface: Surface }): ReactNode {
  const { t } = useTranslation();
  const { strokeAuthor } = useServices();
  const isReachable = useAppSelector(selectIsDisplayReachable);
  const isModerator = useAppSelector(selectIsModerator);
  const strokeCount = useSurfaceStrokes(surface).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const needsConfirmation = isModerator || strokeCount > MAX_STROKES_WITHOUT_CONFIRMATION;
  const textKey = isModerator ? 'annotation.clearEveryone' : 'annotation.clearOwn';

  function clearSurface(): void {
    setIsConfirming(false);
    strokeAuthor.clearSurface(surface);
  }

  return (
    <>
      <IconButton
        icon="trash"
        label={t('annotation.clear')}
        isDisabled={!isReachable || (strokeCount === 0 && !isModerator)}
        onPress={needsConfirmation ? () => setIsConfirming(true) : clearSurface}
      />
      {isConfirming && (
        <Dialog
          title={t(`${textKey}.title`)}
          confirmLabel={t('annotation.clear')}
          isDestructive
          onConfirm={clearSurface}
          onCancel={() => setIsConfirming(false)}
        >
          <Text>{t(`${textKey}.message`)}</Text>
        </Dialog>
      )}
    </>
  );
}
