import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/screen';

import { ExpenseForm } from '../components/expense-form';
import { ReceiptScanner } from '../components/receipt-scanner';

import type { FileContent } from '@/services/services';

export function ScanReceiptScreen(): ReactNode {
  const [image, setImage] = useState<FileContent | null>(null);
  if (image !== null) return <ExpenseForm expense={null} scannedImage={image} />;
  return (
    <Screen title="Scan receipt" isScrollable={false}>
      <ReceiptScanner onImage={setImage} />
    </Screen>
  );
}
