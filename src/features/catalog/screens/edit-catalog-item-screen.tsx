import { useLocalSearchParams } from 'expo-router';

import { FormScreen } from '@/components/form/form-screen';
import { QueryView } from '@/components/query-view';
import { useRuntime } from '@/providers/runtime-context';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';
import { getRecord } from '@/storage/records';

import { CatalogItemFields } from '../components/catalog-item-fields';
import { useCatalogItemForm } from '../hooks/use-catalog-item-form';
import { saveCatalogItem } from '../repositories/catalog';

import type { CatalogItem } from '@/domain/records/catalog-item';
import type { ReactNode } from 'react';

function CatalogItemForm({ title, item }: { title: string; item: CatalogItem | null }): ReactNode {
  const { store } = useRuntime();
  const form = useCatalogItemForm(item);
  const deletion = item && {
    label: 'Delete item',
    title: 'Delete this item?',
    message: 'Documents that already use it keep their lines.',
    onDelete: () => store.write((tx) => tx.deleteRecord('catalogItem', item.id)),
  };
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={(input) => store.write((tx) => saveCatalogItem(tx, input, item?.id))}
      deletion={deletion ?? undefined}
    >
      <CatalogItemFields control={form.control} />
    </FormScreen>
  );
}

export function EditCatalogItemScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const query = useSnapshotQuery(['catalog-item', itemId], async (db) =>
    itemId ? getRecord(db, 'catalogItem', itemId) : null,
  );
  const title = itemId ? 'Edit item' : 'New item';
  return (
    <QueryView query={query} screenTitle={title}>
      {(item) => <CatalogItemForm title={title} item={item} />}
    </QueryView>
  );
}
