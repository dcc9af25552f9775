import { Button, type ButtonProps } from './button';

import type { ReactNode } from 'react';

/** The button in a list screen's header that creates a record. */
export function AddButton(props: Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>): ReactNode {
  return <Button {...props} isCompact variant="secondary" icon="add" />;
}
