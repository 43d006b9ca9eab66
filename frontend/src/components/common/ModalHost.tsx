import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Registers an open modal, and returns the function that unregisters it. */
export const ModalHostContext = createContext<(() => () => void) | null>(null);

/** Draws modals above `children`, and hides `children` from screen readers while one is open. */
export function ModalHost({ children }: PropsWithChildren): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, []);
  const isCovered = modalCount > 0;
  return (
    <Portal.Host>
      <ModalHostContext value={registerModal}>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </ModalHostContext>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
