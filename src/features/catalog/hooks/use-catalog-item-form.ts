import { useFieldFormat, useZodForm, type ZodForm } from '@/components/form/use-zod-form';
import { useProfile } from '@/providers/profile-context';

import {
  createCatalogItemFormSchema,
  toCatalogItemValues,
  type CatalogItemFormValues,
} from '../validation/catalog-item-form';

import type { CatalogItemInput } from '../repositories/catalog';
import type { CatalogItem } from '@/domain/records/catalog-item';

export type CatalogItemForm = ZodForm<CatalogItemFormValues, CatalogItemInput>;

export function useCatalogItemForm(item: Partial<CatalogItem> | null): CatalogItemForm {
  const format = useFieldFormat();
  const { defaultVatRateE3 } = useProfile();
  return useZodForm(
    createCatalogItemFormSchema(format),
    toCatalogItemValues({ vatRateE3: defaultVatRateE3, ...item }, format),
  );
}
