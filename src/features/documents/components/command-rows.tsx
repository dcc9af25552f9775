import { Row, RowGroup } from '@/components/row';

import type { Command, CommandName } from '../view/commands';
import type { ReactNode } from 'react';

interface CommandRowsProps {
  title?: string;
  commands: Command[];
  onSelect(name: CommandName): unknown;
}

export function CommandRows({ title, commands, onSelect }: CommandRowsProps): ReactNode {
  return (
    <RowGroup title={title}>
      {commands.map(({ name, label, icon, isDestructive, disabledReason }) => (
        <Row
          key={name}
          title={label}
          icon={icon}
          tone={isDestructive ? 'danger' : 'accent'}
          hasChevron={false}
          disabledReason={disabledReason}
          onPress={() => onSelect(name)}
        />
      ))}
    </RowGroup>
  );
}
