import { Image } from 'react-native';

import type { ReactNode } from 'react';

export function AppMark({ size = 72 }: { size?: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../../assets/images/splash-icon.png')}
      style={{ width: size, height: size }}
    />
  );
}
