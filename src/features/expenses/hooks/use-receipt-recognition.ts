import { useMutation } from '@tanstack/react-query';
import Big from 'big.js';
import { useEffect } from 'react';

import { getCurrencyScale } from '@/domain/currency';
import { getDateOrder } from '@/domain/date-order';
import { roundToScale } from '@/domain/decimal';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import type { IsoDate } from '@/domain/dates';
import type { FileContent } from '@/services/services';

/** A value that was not recognised is null. */
export interface Proposal {
  vendor: string | null;
  date: IsoDate | null;
  totalMinor: number | null;
}

interface ReceiptRecognition {
  /** Undefined while the request is pending, and after it has failed. */
  proposal: Proposal | undefined;
  error: Error | null;
  retry(): void;
}

/** Runs OCR on each new `image`. A late reply for an earlier image is discarded. */
export function useReceiptRecognition(image: FileContent | null): ReceiptRecognition {
  const { api } = useRuntime();
  const dateOrder = getDateOrder(useFormatter());
  const scale = getCurrencyScale(useProfile().currency);
  const { data, error, mutate } = useMutation({
    async mutationFn(file: FileContent): Promise<Proposal> {
      const { total, ...fields } = await api.recogniseReceipt(file, dateOrder);
      return { ...fields, totalMinor: total === null ? null : roundToScale(new Big(total), scale) };
    },
    gcTime: 0,
  });

  useEffect(() => {
    if (image !== null) mutate(image);
  }, [image, mutate]);

  return {
    proposal: data,
    error,
    retry() {
      if (image !== null) mutate(image);
    },
  };
}
