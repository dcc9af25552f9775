import { Avatar } from '@/components/avatar';
import { List } from '@/components/list';
import { Row } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveList } from '@/providers/use-live-list';

import { listClients } from '../repositories/client-queries';

import type { EmptyStateProps } from '@/components/empty-state';
import type { Client } from '@/domain/records/client';
import type { Receivables } from '@/features/documents/repositories/receivables';
import type { ReactNode } from 'react';

const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching clients',
  message: 'Search by name, e-mail address or city.',
};

function OpenBalance({ receivables }: { receivables: Receivables }): ReactNode {
  const { formatMoney } = useFormatter();
  const { unpaidCount, unpaidMinor, overdueCount } = receivables;
  return (
    <RowAmount
      value={formatMoney(unpaidMinor)}
      caption={overdueCount > 0 ? `${overdueCount} overdue` : `${unpaidCount} unpaid`}
      color={overdueCount > 0 ? 'danger' : undefined}
    />
  );
}

interface ClientListProps {
  search: string;
  isArchived?: boolean;
  /** The button of the empty state. */
  emptyAction?: EmptyStateProps['action'];
  onSelect(client: Client): void;
}

export function ClientList({
  search,
  isArchived,
  emptyAction,
  onSelect,
}: ClientListProps): ReactNode {
  const filter = { today: useToday(), search, isArchived };
  const list = useLiveList(['clients', filter], (db, cursor) => listClients(db, filter, cursor));
  const noClients: EmptyStateProps = {
    icon: 'people-outline',
    title: 'No clients yet',
    message: 'Add a client once, and their details fill every document.',
    action: emptyAction,
  };
  return (
    <List
      list={list}
      getKey={(client) => client.id}
      empty={search.trim() === '' ? noClients : NO_MATCHES}
      renderRow={(client) => (
        <Row
          title={client.name}
          subtitle={client.address.city || client.email}
          leading={<Avatar name={client.name} />}
          trailing={
            client.receivables.unpaidCount > 0 && <OpenBalance receivables={client.receivables} />
          }
          onPress={() => onSelect(client)}
        />
      )}
    />
  );
}
