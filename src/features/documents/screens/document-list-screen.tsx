import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';

import { DocumentRow } from '../components/document-row';
import { useDocumentList } from '../hooks/use-document-list';
import { DOCUMENT_TYPE_LABELS } from '../view/labels';
import { getStatusFilterLabel, INVOICES_TAB, LIST_TABS, type ListTab } from '../view/list-tabs';

import type { StatusFilter } from '../repositories/document-list';
import type { ButtonProps } from '@/components/button';
import type { EmptyStateProps } from '@/components/empty-state';

const ALL_STATUSES = 'all';

/** Returns undefined for reminders, which are created from their invoice. */
function getCreateAction({ value: type }: ListTab): ButtonProps | undefined {
  if (type === 'reminder') return undefined;
  return {
    label: `Create ${DOCUMENT_TYPE_LABELS[type].toLowerCase()}`,
    onPress: () => router.navigate(`/edit-document?type=${type}`),
  };
}

function getEmptyState(
  tab: ListTab,
  status: StatusFilter | undefined,
  search: string,
): EmptyStateProps {
  const pluralName = tab.label.toLowerCase();
  const showAllAction: ButtonProps | undefined = status && {
    label: 'Show every status',
    variant: 'secondary',
    onPress: () => router.setParams({ status: ALL_STATUSES }),
  };
  if (search.trim() !== '') {
    return {
      icon: 'search-outline',
      title: `No ${pluralName} found`,
      message: 'Try a part of the number or of the client’s name.',
      action: showAllAction,
    };
  }
  if (status) {
    const adjective =
      status === 'finalised' ? 'unsent' : getStatusFilterLabel(status).toLowerCase();
    return { icon: tab.icon, title: `No ${adjective} ${pluralName}`, action: showAllAction };
  }
  return {
    icon: tab.icon,
    title: `No ${pluralName} yet`,
    message: tab.emptyMessage,
    action: getCreateAction(tab),
  };
}

export function DocumentListScreen(): ReactNode {
  const params = useLocalSearchParams<{ type?: string; status?: string }>();
  const tab = LIST_TABS.find(({ value }) => value === params.type) ?? INVOICES_TAB;
  const status = tab.statusFilters.find((filter) => filter === params.status);
  const [search, setSearch] = useState('');
  const list = useDocumentList({ type: tab.value, status, search });
  const createAction = getCreateAction(tab);
  const statusOptions = [
    { value: ALL_STATUSES, label: 'All' },
    ...tab.statusFilters.map((filter) => ({ value: filter, label: getStatusFilterLabel(filter) })),
  ];

  return (
    <Screen
      title="Documents"
      isScrollable={false}
      actions={
        createAction && (
          <Button
            isCompact
            variant="secondary"
            icon="add"
            label="New"
            onPress={createAction.onPress}
          />
        )
      }
      toolbar={
        <>
          <SegmentedControl
            label="Document type"
            options={LIST_TABS}
            value={tab.value}
            onChange={(type) => router.setParams({ type, status: ALL_STATUSES })}
          />
          <SearchField label="Search by number or client" onChangeText={setSearch} />
          <ChipGroup
            key={tab.value}
            label="Filter by status"
            options={statusOptions}
            value={status ?? ALL_STATUSES}
            onChange={(filter) => router.setParams({ status: filter })}
          />
        </>
      }
    >
      <List
        // A new key starts each tab and filter at the top.
        key={`${tab.value}:${status}`}
        list={list}
        getKey={(summary) => summary.id}
        renderRow={(summary) => <DocumentRow summary={summary} />}
        empty={getEmptyState(tab, status, search)}
      />
    </Screen>
  );
}
