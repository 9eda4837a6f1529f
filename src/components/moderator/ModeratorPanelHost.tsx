import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsModerator } from '../../store/sessionSelectors';

import { ModeratorSheet } from './ModeratorSheet';

const OpenPanelContext = createContext(() => {});

export function useOpenModeratorPanel(): () => void {
  return useContext(OpenPanelContext);
}

/** Shows the moderator panel over `children` when one of them asks for it. */
export function ModeratorPanelHost({ children }: PropsWithChildren): ReactNode {
  const canModerate = useAppSelector(
    state => selectIsModerator(state) && state.session.status !== 'failed',
  );
  const [isOpen, setIsOpen] = useState(false);
  const openPanel = useCallback(() => setIsOpen(true), []);
  if (isOpen && !canModerate) {
    setIsOpen(false);
  }
  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={isOpen} collapsable={false}>
        <OpenPanelContext value={openPanel}>{children}</OpenPanelContext>
      </View>
      {isOpen && <ModeratorSheet onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
