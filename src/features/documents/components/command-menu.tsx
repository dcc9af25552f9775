import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';

import { CommandRows } from './command-rows';

import type { Command, CommandName } from '../view/commands';

interface CommandMenuProps {
  commands: Command[];
  onSelect(name: CommandName): unknown;
}

/** A header button that offers the commands without scrolling past the preview. */
export function CommandMenu({ commands, onSelect }: CommandMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectCommand(name: CommandName): unknown {
    setIsOpen(false);
    return onSelect(name);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Actions" onClose={() => setIsOpen(false)}>
          <CommandRows commands={commands} onSelect={selectCommand} />
        </Sheet>
      )}
    </>
  );
}
