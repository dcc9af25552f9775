import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AddButton } from '@/components/add-button';
import { ChipGroup } from '@/components/chip';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';

import { FilteredDocumentList } from '../components/filtered-document-list';
import { TypeTabs } from '../components/type-tabs';
import { openNewDocumentEditor } from '../routes';
import { getStatusFilterLabel, INVOICES_TAB, LIST_TABS, type ListTab } from '../view/list-tabs';

import type { StatusFilter } from '../repositories/document-list';

const ALL_STATUSES = 'all';

function StatusChips({ tab, status }: { tab: ListTab; status?: StatusFilter }): ReactNode {
  const statusOptions = [
    { value: ALL_STATUSES, label: 'All' },
    ...tab.statusFilters.map((filter) => ({ value: filter, label: getStatusFilterLabel(filter) })),
  ];
  return (
    <ChipGroup
      key={tab.value}
      label="Filter by status"
      options={statusOptions}
      value={status ?? ALL_STATUSES}
      onChange={(filter) => router.setParams({ status: filter })}
    />
  );
}

export function DocumentListScreen(): ReactNode {
  const params = useLocalSearchParams<{ type?: string; status?: string }>();
  const [search, setSearch] = useState('');
  const tab = LIST_TABS.find(({ value }) => value === params.type) ?? INVOICES_TAB;
  const status = tab.statusFilters.find((filter) => filter === params.status);

  return (
    <Screen
      title="Documents"
      isScrollable={false}
      actions={
        tab.value !== 'reminder' && (
          <AddButton label="New" onPress={() => openNewDocumentEditor(tab.value)} />
        )
      }
      toolbar={
        <>
          <TypeTabs
            value={tab.value}
            onChange={(type) => router.setParams({ type, status: ALL_STATUSES })}
          />
          <SearchField label="Search by number or client" onChangeText={setSearch} />
          <StatusChips tab={tab} status={status} />
        </>
      }
    >
      {/* The key starts each tab and filter at the top, without the previous one's rows. */}
      <FilteredDocumentList
        key={`${tab.value}:${status}`}
        tab={tab}
        status={status}
        search={search}
        onClearStatus={() => router.setParams({ status: ALL_STATUSES })}
      />
    </Screen>
  );
}
