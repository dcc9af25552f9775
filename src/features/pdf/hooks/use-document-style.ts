import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/components/toast';
import { describeError } from '@/domain/errors';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { updateDocumentStyle } from '../repositories/document-style';

import type { DocumentStyle } from '@/domain/records/profile';

interface EditableStyle {
  documentStyle: DocumentStyle;
  /** Shows `change` at once and saves it. If saving fails, the stored style returns. */
  changeStyle(change: Partial<DocumentStyle>): void;
}

export function useDocumentStyle(): EditableStyle {
  const { store } = useRuntime();
  const formatter = useFormatter();
  const profile = useProfile();
  const [changes, setChanges] = useState<Partial<DocumentStyle>>({});
  const { mutate: saveChange } = useMutation({
    mutationFn: (change: Partial<DocumentStyle>) =>
      store.write((tx) => updateDocumentStyle(tx, change)),
    onError(error) {
      setChanges({});
      showToast(describeError(error, formatter), { tone: 'danger' });
    },
  });
  return {
    documentStyle: { ...profile.documentStyle, ...changes },
    changeStyle(change) {
      setChanges((earlierChanges) => ({ ...earlierChanges, ...change }));
      saveChange(change);
    },
  };
}
