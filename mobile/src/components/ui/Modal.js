import { use, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ModalHostContext } from '../../context/ModalHostContext';
import { useServices } from '../../context/ServicesContext';
import { useHasLostFocus } from '../../hooks/useVisibility';

function ModalPortal({ label, onClose, children }) {
  const id = useId();
  const { setModal, removeModal } = use(ModalHostContext);
  const { system } = useServices().adapters;
  const handleBackPress = useEffectEvent(() => onClose());

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeModal(id);
  }, [id, removeModal]);

  useLayoutEffect(() => {
    setModal(id, { label, onClose, content: children });
  }, [id, label, onClose, children, setModal]);

  useEffect(() => system.addBackListener(() => handleBackPress()), [system]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return null;
}

/**
 * Covers the screen with `children` while it is mounted. They render in the ModalHost, so they receive its
 * contexts, and not the screen's route. They unmount while a link or a notification shows another screen, so
 * the component that renders the Modal must hold the user's input.
 *
 * React Native's Modal is a view controller on iOS. It fails to open while another one closes, and blocks all
 * touches if it closes while it presents another: https://github.com/react/react-native/issues/54856
 */
export function Modal(props) {
  const hasLostFocus = useHasLostFocus();
  return hasLostFocus ? null : <ModalPortal {...props} />;
}
