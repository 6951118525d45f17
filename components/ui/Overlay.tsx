import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { Page } from './Page';
import { BACK, type ScreenProps } from './Screen';

interface Props extends Omit<ScreenProps, 'left' | 'tab'> {
  title: string;
  /** The moment to focus a field. Any sooner, and closing cannot give the focus back. */
  onShow?(): void;
  onClose(): void;
}

/** A page over the current one, for as long as it is rendered. Back and Escape close it. */
export function Overlay({ onShow, onClose, ...page }: Props): ReactNode {
  return (
    <Modal
      aria-label={page.title}
      onShow={onShow}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Page left={{ ...BACK, onPress: onClose }} {...page} />
    </Modal>
  );
}
