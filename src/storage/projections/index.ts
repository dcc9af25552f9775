import { projectCashbook } from './cashbook';
import { projectDocumentSummaries } from './document-summaries';
import { projectFileReferences } from './file-references';
import { projectLedger } from './ledger';

import type { Projection } from './projection';

/** Every projection, in the order in which they run. */
export const PROJECTIONS: Projection[] = [
  projectDocumentSummaries,
  projectCashbook,
  projectLedger,
  projectFileReferences,
];
