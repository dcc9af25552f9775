import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/banner';

import { OpeningProfitSheet } from './opening-profit-sheet';

import type { YearReserve } from '../repositories/reserve';

export function OpeningProfitPrompt({ year }: { year: YearReserve }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        title="Did you earn money earlier this year?"
        message="Your records start in mid-year, so your tax reserve may be too low."
        action={{ label: 'Enter opening profit', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <OpeningProfitSheet year={year} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
