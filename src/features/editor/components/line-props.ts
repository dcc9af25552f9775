import type { LinesControl } from '../hooks/use-draft-form';
import type { ParsedLine } from '../validation/line-values';

/** The props that every component of one line takes. */
export interface LineProps extends Pick<LinesControl, 'settings' | 'dispatch'> {
  parsedLine: ParsedLine;
}
