import { useKeyboardState } from 'react-native-keyboard-controller';

import { AmountRow } from '@/components/amount-row';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { VStack } from '@/components/flex';
import { getTaxLabel } from '@/domain/countries';
import { sumLineAmounts } from '@/domain/documents/totals';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';

import type { LinesControl } from '../hooks/use-draft-form';
import type { ReactNode } from 'react';

interface EditorFooterProps {
  lines: LinesControl;
  onSave(): Promise<void>;
  onFinalise(): Promise<void>;
}

export function EditorFooter({ lines, onSave, onFinalise }: EditorFooterProps): ReactNode {
  const { currency, hasPrices } = lines.settings;
  const { formatMoney } = useFormatter();
  const taxLabel = getTaxLabel(useProfile().address.country, 'start');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { netMinor, vatMinor, grossMinor } = sumLineAmounts(
    lines.parsedLines.map(({ line }) => line),
  );
  return (
    <>
      {hasPrices && (
        <VStack gap="none">
          {!isKeyboardVisible && (
            <>
              <AmountRow variant="detail" label="Net" value={formatMoney(netMinor, currency)} />
              <AmountRow
                variant="detail"
                label={taxLabel}
                value={formatMoney(vatMinor, currency)}
              />
            </>
          )}
          <AmountRow variant="total" label="Total" value={formatMoney(grossMinor, currency)} />
        </VStack>
      )}
      <Columns minWidth={70}>
        <Button label="Save" variant="secondary" onPress={onSave} />
        <Button label="Finalise" onPress={onFinalise} />
      </Columns>
    </>
  );
}
