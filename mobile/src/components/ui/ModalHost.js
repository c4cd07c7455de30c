import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { ModalHostContext } from '../../context/ModalHostContext';
import { durations } from '../../theme';

function createRegistry(setModalsById) {
  return {
    setModal: (id, modal) => setModalsById((modalsById) => ({ ...modalsById, [id]: modal })),
    removeModal: (id) => setModalsById(({ [id]: removedModal, ...otherModals }) => otherModals),
  };
}

/** Renders the Modals of `children` above them, in the order in which they opened. */
export function ModalHost({ children }) {
  const [modalsById, setModalsById] = useState({});
  const [registry] = useState(() => createRegistry(setModalsById));
  const modalEntries = Object.entries(modalsById);
  return (
    <ModalHostContext value={registry}>
      <View aria-hidden={modalEntries.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {modalEntries.map(([id, { label, onClose, content }], index) => (
        <Animated.View
          key={id}
          role="dialog"
          aria-label={label}
          aria-hidden={index < modalEntries.length - 1}
          onAccessibilityEscape={() => onClose()}
          entering={FadeIn.duration(durations.short)}
          exiting={FadeOut.duration(durations.short)}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </Animated.View>
      ))}
    </ModalHostContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
