import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPeople, IoPeopleOutline } from 'react-icons/io5';

import type { Credentials } from '../store/displaySlice';
import { selectVisibleSlots } from '../store/stageSelectors';

import { EndSessionButton, ScreenShareButton } from './BarButtons';
import { BarJoinDetails, Brand } from './BarDetails';
import { useReceiverSelector } from './hooks';
import { Lobby } from './Lobby';
import { ManagePanel } from './manage/ManagePanel';
import { Notices } from './Notices';
import { Stage } from './Stage';
import { Button } from './ui/Button';

export function DisplayPage({ credentials }: { credentials: Credentials }): ReactNode {
  const { t } = useTranslation();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const manageButton = useRef<HTMLButtonElement>(null);
  const showsLobby = useReceiverSelector(
    state => selectVisibleSlots(state).length === 0 && state.stage.screenShare.status !== 'frozen',
  );

  function closePanel(): void {
    setIsPanelOpen(false);
    manageButton.current?.focus();
  }

  return (
    <div className="display-page">
      <Stage>{showsLobby && <Lobby credentials={credentials} />}</Stage>
      <footer className="bar">
        {showsLobby ? <Brand /> : <BarJoinDetails credentials={credentials} />}
        <ScreenShareButton iconOnly={!showsLobby} />
        <Button
          ref={manageButton}
          icon={isPanelOpen ? IoPeople : IoPeopleOutline}
          label={t('manage.open')}
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}
        />
        <EndSessionButton />
      </footer>
      <div className="overlays">
        <Notices onReviewRequests={isPanelOpen ? null : () => setIsPanelOpen(true)} />
        {isPanelOpen && <ManagePanel onClose={closePanel} />}
      </div>
    </div>
  );
}
