import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { Page } from './Page';
import { BACK, type ScreenProps } from './Screen';

interface Props extends Omit<ScreenProps, 'left' | 'tab'> {
  title: string;
  onClose(): void;
}

/** A page over the current one, for as long as it is rendered. Back and Escape close it. */
export function Overlay({ onClose, ...page }: Props): ReactNode {
  return (
    <Modal
      aria-label={page.title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Page left={{ ...BACK, onPress: onClose }} {...page} />
    </Modal>
  );
}
