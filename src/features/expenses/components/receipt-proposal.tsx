import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useFieldFormat } from '@/components/form/use-zod-form';
import { describeError } from '@/domain/errors';
import { formatMoneyField } from '@/domain/validation/number-fields';
import { useFormatter } from '@/providers/use-formatter';
import { isApiError } from '@/services/api/api-error';

import { recalculateAmounts } from './expense-amount-fields';
import { useReceiptRecognition, type Proposal } from '../hooks/use-receipt-recognition';

import type { ExpenseZodForm } from '../validation/expense-form';
import type { FileContent } from '@/services/services';

function RecognitionError({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  const formatter = useFormatter();
  if (isApiError(error, 'signed_out')) {
    return (
      <Banner
        tone="neutral"
        message="Enter the details below. Once you sign in, Billwren reads them from the photo for you."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title="Photo kept, but not read"
      message={describeError(error, formatter)}
      action={{ label: 'Read it again', onPress: onRetry }}
    />
  );
}

interface ReceiptProposalProps {
  image: FileContent | null;
  form: ExpenseZodForm;
  /** True once the user has chosen the date, even if they chose the default. */
  isDatePicked: boolean;
}

/** Shows what OCR found on `image`, and copies it to the form when the user confirms. */
export function ReceiptProposal({ image, form, isDatePicked }: ReceiptProposalProps): ReactNode {
  const { formatMoney, formatDate } = useFormatter();
  const format = useFieldFormat();
  const { proposal, error, retry } = useReceiptRecognition(image);
  const [appliedProposal, setAppliedProposal] = useState<Proposal | null>(null);

  function formatFields(source: Proposal | null): { vendor: string; total: string } {
    return {
      vendor: source?.vendor ?? '',
      total: formatMoneyField(source?.totalMinor ?? null, format),
    };
  }

  /** Text from the proposal for a replaced photo does not count as typed. */
  function hasTypedText(name: 'vendor' | 'total'): boolean {
    const text = form.getValues(name);
    return text.trim() !== '' && text !== formatFields(appliedProposal)[name];
  }

  function applyProposal(confirmedProposal: Proposal): void {
    const { date } = confirmedProposal;
    const { vendor, total } = formatFields(confirmedProposal);
    const hasTypedNet = form.getValues('typedAmount') === 'net' && form.getValues('net') !== '';
    const options = { shouldDirty: true, shouldValidate: true };
    if (date && !isDatePicked) form.setValue('date', date, options);
    if (vendor && !hasTypedText('vendor')) form.setValue('vendor', vendor, options);
    if (total && !hasTypedText('total') && !hasTypedNet) {
      form.setValue('typedAmount', 'total');
      form.setValue('total', total, options);
      recalculateAmounts(form, format);
    }
    setAppliedProposal(confirmedProposal);
  }

  if (image === null) return null;
  if (error) return <RecognitionError error={error} onRetry={retry} />;
  if (proposal === undefined) {
    return (
      <Banner
        icon="scan-outline"
        title="Reading the receipt…"
        message="You can start typing in the meantime."
      />
    );
  }
  if (proposal === appliedProposal) {
    return (
      <Banner tone="success" message="Check the details, then save. Anything you typed was kept." />
    );
  }

  const { vendor, date, totalMinor } = proposal;
  const details = [vendor, date && formatDate(date), totalMinor && formatMoney(totalMinor)].filter(
    Boolean,
  );
  if (details.length === 0) {
    return (
      <Banner
        tone="neutral"
        message="Nothing could be read from this photo. Enter the details below."
      />
    );
  }
  return (
    <Banner
      icon="scan-outline"
      title="Found on the receipt"
      message={details.join(' · ')}
      action={{ label: 'Use these details', onPress: () => applyProposal(proposal) }}
    />
  );
}
