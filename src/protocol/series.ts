import { z } from 'zod';

import { seriesLetterSchema } from '@/domain/records/fields';

export const seriesListSchema = z.object({ seriesLetters: z.array(seriesLetterSchema) });

export const takeoverRequestSchema = z.object({ seriesLetter: seriesLetterSchema });
