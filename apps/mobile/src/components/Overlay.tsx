import { Modal, Platform, type ModalProps } from 'react-native';

// These are the app's own. With any others, iOS would turn the screen for as long as a modal is open.
const ORIENTATIONS: ModalProps['supportedOrientations'] =
  Platform.OS === 'ios' && Platform.isPad ? ['portrait', 'portrait-upside-down', 'landscape'] : ['portrait'];

/** A modal that fades in over the whole screen, system bars included. */
export const Overlay = (props: ModalProps) => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    supportedOrientations={ORIENTATIONS}
    {...props}
  />
);
