import { z } from 'zod';

import { dateSchema } from './fields';

/** The id is the date, so marking one day on two phones yields one record. */
export const homeOfficeDaySchema = z.object({ id: dateSchema });
