import { cashEntrySchema } from '@/domain/records/cash-entry';
import { catalogItemSchema } from '@/domain/records/catalog-item';
import { clientSchema } from '@/domain/records/client';
import { documentSchema } from '@/domain/records/document';
import {
  dispatchSchema,
  documentPdfSchema,
  estimateDecisionSchema,
} from '@/domain/records/document-annotations';
import { expenseSchema } from '@/domain/records/expense';
import { homeOfficeDaySchema } from '@/domain/records/home-office-day';
import { paymentSchema } from '@/domain/records/payment';
import { profileSchema } from '@/domain/records/profile';
import { taxPaymentSchema } from '@/domain/records/tax-payment';
import { taxSettingsSchema } from '@/domain/records/tax-settings';
import { tripSchema } from '@/domain/records/trip';

import type { z } from 'zod';

/** The schema of every kind of record that is stored and synced, by its name on the wire. */
export const entitySchemas = {
  profile: profileSchema,
  taxSettings: taxSettingsSchema,
  client: clientSchema,
  catalogItem: catalogItemSchema,
  document: documentSchema,
  dispatch: dispatchSchema,
  estimateDecision: estimateDecisionSchema,
  documentPdf: documentPdfSchema,
  payment: paymentSchema,
  expense: expenseSchema,
  cashEntry: cashEntrySchema,
  trip: tripSchema,
  homeOfficeDay: homeOfficeDaySchema,
  taxPayment: taxPaymentSchema,
};

export type EntityName = keyof typeof entitySchemas;
export type EntityRecord<E extends EntityName = EntityName> = {
  [Name in EntityName]: z.infer<(typeof entitySchemas)[Name]>;
}[E];

export const ENTITY_NAMES = Object.keys(entitySchemas) as EntityName[];
