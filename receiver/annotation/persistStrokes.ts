import { watchState } from '../../common/watchState';
import { saveDisplayStrokes, takeDisplayStrokes } from '../storage/storedStrokes';
import { selectParticipant } from '../store/sessionSlice';
import type { ReceiverStore } from '../store/store';

import type { StrokeBoard } from './StrokeBoard';

/** Carries the display's strokes over a page reload. Nothing is written while people draw. */
export function persistStrokes(store: ReceiverStore, board: StrokeBoard): void {
  window.addEventListener('pagehide', () => {
    const { sessionId } = store.getState().session;
    if (sessionId) {
      saveDisplayStrokes(sessionStorage, sessionId, board.getDisplayStrokes());
    }
  });

  watchState(
    store,
    state => state.session.sessionId,
    sessionId => {
      const strokes = sessionId ? takeDisplayStrokes(sessionStorage, sessionId) : [];
      board.restoreStrokes(
        strokes.filter(({ authorId }) => selectParticipant(store.getState(), authorId)),
      );
    },
  );
}
