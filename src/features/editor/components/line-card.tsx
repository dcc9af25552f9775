import { Card } from '@/components/card';
import { useColors } from '@/theme/use-colors';

import { LineFields } from './line-fields';
import { LineSummary } from './line-summary';
import { LineToolbar } from './line-toolbar';
import { ScrollTarget } from './scroll-target';

import type { LineProps } from './line-props';
import type { LinesRefusal } from '../hooks/use-finalisation-check';
import type { ReactNode } from 'react';

interface LineCardProps extends LineProps {
  index: number;
  isLast: boolean;
  isExpanded: boolean;
  /** Set when this line has prevented finalising. */
  refusal: LinesRefusal | null;
}

export function LineCard({
  parsedLine,
  settings,
  dispatch,
  index,
  isLast,
  isExpanded,
  refusal,
}: LineCardProps): ReactNode {
  const colors = useColors();
  const lineProps = { parsedLine, settings, dispatch };

  function removeLine(): void {
    dispatch({ type: 'remove', lineId: parsedLine.values.id });
  }

  if (!isExpanded)
    return <LineSummary {...lineProps} lineNumber={index + 1} onRemove={removeLine} />;
  return (
    <ScrollTarget request={refusal}>
      <Card aria-label={`Line ${index + 1}`} style={{ borderColor: colors.accent }}>
        <LineFields {...lineProps} showsMissingValues={refusal !== null} />
        <LineToolbar {...lineProps} isFirst={index === 0} isLast={isLast} onRemove={removeLine} />
      </Card>
    </ScrollTarget>
  );
}
