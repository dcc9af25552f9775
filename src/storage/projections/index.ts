import { projectCashbook } from './cashbook';

import type { Projection } from './projection';

/** Every projection, in the order in which they run. */
export const PROJECTIONS: Projection[] = [projectCashbook];
