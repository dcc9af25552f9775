import { List } from '@/components/list';

import { DocumentRow } from './document-row';
import { useDocumentList } from '../hooks/use-document-list';
import { openNewDocumentEditor } from '../routes';
import { DOCUMENT_TYPE_LABELS } from '../view/labels';
import { getStatusFilterLabel, type ListTab } from '../view/list-tabs';

import type { StatusFilter } from '../repositories/document-list';
import type { ButtonProps } from '@/components/button';
import type { EmptyStateProps } from '@/components/empty-state';
import type { ReactNode } from 'react';

interface FilteredDocumentListProps {
  tab: ListTab;
  status: StatusFilter | undefined;
  search: string;
  onClearStatus(): void;
}

function getEmptyState({
  tab,
  status,
  search,
  onClearStatus,
}: FilteredDocumentListProps): EmptyStateProps {
  const pluralName = tab.label.toLowerCase();
  const clearAction: ButtonProps | undefined = status && {
    label: 'Show every status',
    variant: 'secondary',
    onPress: onClearStatus,
  };
  if (search.trim() !== '') {
    return {
      icon: 'search-outline',
      title: `No ${pluralName} found`,
      message: 'Try a part of the number or of the client’s name.',
      action: clearAction,
    };
  }
  if (status) {
    const adjective =
      status === 'finalised' ? 'unsent' : getStatusFilterLabel(status).toLowerCase();
    return { icon: tab.icon, title: `No ${adjective} ${pluralName}`, action: clearAction };
  }
  const createAction = {
    label: `Create ${DOCUMENT_TYPE_LABELS[tab.value].toLowerCase()}`,
    onPress: () => openNewDocumentEditor(tab.value),
  };
  return {
    icon: tab.icon,
    title: `No ${pluralName} yet`,
    message: tab.emptyMessage,
    action: tab.value === 'reminder' ? undefined : createAction,
  };
}

export function FilteredDocumentList(props: FilteredDocumentListProps): ReactNode {
  const { tab, status, search } = props;
  const list = useDocumentList({ type: tab.value, status, search });
  return (
    <List
      list={list}
      getKey={(summary) => summary.id}
      renderRow={(summary) => <DocumentRow summary={summary} />}
      empty={getEmptyState(props)}
    />
  );
}
