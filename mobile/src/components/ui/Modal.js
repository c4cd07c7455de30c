import { use, useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ModalHostContext } from '../../context/ModalHostContext';
import { useServices } from '../../context/ServicesContext';

/**
 * Covers the screen with `children` while it is mounted. They render in the ModalHost, so they receive its
 * contexts, and not the screen's route.
 *
 * React Native's Modal is a view controller on iOS. It fails to open while another one closes, and blocks all
 * touches if it closes while it presents another: https://github.com/react/react-native/issues/54856
 */
export function Modal({ label, onClose, children }) {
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
