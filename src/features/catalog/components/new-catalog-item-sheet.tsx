import { FormSheet } from '@/components/form/form-sheet';
import { useRuntime } from '@/providers/runtime-context';

import { CatalogItemFields } from './catalog-item-fields';
import { useCatalogItemForm } from '../hooks/use-catalog-item-form';
import { saveCatalogItem, type CatalogItemInput } from '../repositories/catalog';

import type { CatalogItem } from '@/domain/records/catalog-item';
import type { ReactNode } from 'react';

interface NewCatalogItemSheetProps {
  defaults: Partial<CatalogItemInput>;
  onCreated(item: CatalogItem): void;
  onClose(): void;
}

export function NewCatalogItemSheet({
  defaults,
  onCreated,
  onClose,
}: NewCatalogItemSheetProps): ReactNode {
  const { store } = useRuntime();
  const form = useCatalogItemForm(defaults);
  return (
    <FormSheet
      title="New item"
      form={form}
      onSave={async (input) => onCreated(await store.write((tx) => saveCatalogItem(tx, input)))}
      onClose={onClose}
    >
      <CatalogItemFields control={form.control} />
    </FormSheet>
  );
}
