import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { saveDraft } from '@/features/documents/repositories/drafts';
import { useRuntime } from '@/providers/runtime-context';

import type { DraftInput } from '@/domain/documents/drafts';

const AUTOSAVE_DELAY_MS = 300;

export interface Autosave {
  /** Why the latest save failed, or null. */
  error: unknown;
  /** Resolves once `input` is the stored draft, even if it is unchanged. Rejects on failure. */
  saveNow(): Promise<void>;
  /** Saves `input` if it has changed, and resolves to false if that fails. */
  saveChanges(): Promise<boolean>;
  /** Ends saving, once the draft is finalised or deleted. */
  stopSaving(): void;
}

/** Saves `input` shortly after each change, when the app leaves the foreground, and on unmount. */
export function useAutosave(input: DraftInput): Autosave {
  const { store } = useRuntime();
  const [error, setError] = useState<unknown>(null);
  // `input` is a new object on every render, so changes are detected by its content.
  const inputJson = JSON.stringify(input);
  const savedJsonRef = useRef<string | null>(inputJson);
  // False before the first save, and after another write, such as a sync, to any document.
  const isLatestWriterRef = useRef(false);
  const isStoppedRef = useRef(false);

  async function saveNow(): Promise<void> {
    if (isLatestWriterRef.current && inputJson === savedJsonRef.current) return;
    // Until this write settles, any input counts as changed.
    savedJsonRef.current = null;
    await store
      .write((tx) => saveDraft(tx, input))
      .catch((saveError: unknown) => {
        setError(saveError);
        throw saveError;
      });
    savedJsonRef.current = inputJson;
    isLatestWriterRef.current = true;
    setError(null);
  }

  async function saveChanges(): Promise<boolean> {
    if (isStoppedRef.current || inputJson === savedJsonRef.current) return true;
    return saveNow().then(
      () => true,
      () => false,
    );
  }

  const saveLatestChanges = useEffectEvent(() => void saveChanges());

  useEffect(() => {
    const timer = setTimeout(() => saveLatestChanges(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputJson]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLatestChanges());
    return () => {
      subscription.remove();
      saveLatestChanges();
    };
  }, []);

  useEffect(
    () =>
      store.subscribe(({ changedEntities }) => {
        if (changedEntities.has('document')) isLatestWriterRef.current = false;
      }),
    [store],
  );

  return {
    error,
    saveNow,
    saveChanges,
    stopSaving() {
      isStoppedRef.current = true;
    },
  };
}
