import type { ReceiptPatch } from '@cuadre/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { getErrorCode, useServices, type AppErrorCode } from '../../../services/index.ts';
import { selectReceipt, updateReceipt, useAppStore } from '../../../store/index.ts';

/** The pause in typing after which an edit is stored, and therefore validated. */
const AUTOSAVE_DELAY_MS = 300;
/** Bounds what a crash can lose while the user types without a pause. */
const AUTOSAVE_MAX_DELAY_MS = 2000;

interface Autosave {
  /** The edits of the last flush, until the store holds them. */
  flushedPatch: ReceiptPatch | null;
  /** Why the last flush failed. Its edits stay queued. */
  writeErrorCode: AppErrorCode | null;
  /** Queues `patch` without rendering, so that a keystroke renders only its own field. */
  queuePatch: (patch: ReceiptPatch) => void;
  getQueuedPatch: () => ReceiptPatch | null;
  /** Resolves to whether every queued edit is stored. */
  flushEdits: () => Promise<boolean>;
}

export function useAutosave(receiptId: string): Autosave {
  const store = useAppStore();
  const { appVisibility } = useServices();
  const queuedPatchRef = useRef<ReceiptPatch | null>(null);
  const [flushedPatch, setFlushedPatch] = useState<ReceiptPatch | null>(null);
  const [writeErrorCode, setWriteErrorCode] = useState<AppErrorCode | null>(null);

  const flushEdits = useCallback(async () => {
    const patch = queuedPatchRef.current;
    if (patch === null || !selectReceipt(store.getState(), receiptId)) return true;
    setFlushedPatch(patch);
    try {
      await store.dispatch(updateReceipt(receiptId, patch));
    } catch (error) {
      setWriteErrorCode(getErrorCode(error));
      return false;
    }
    // An edit made during the write stays queued for its own flush.
    if (queuedPatchRef.current === patch) queuedPatchRef.current = null;
    setFlushedPatch(queuedPatchRef.current);
    setWriteErrorCode(null);
    return true;
  }, [receiptId, store]);

  const scheduleFlush = useDebouncedCallback(flushEdits, AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_DELAY_MS,
  });

  useEffect(() => {
    const unsubscribe = appVisibility.subscribe(() => void flushEdits());
    return () => {
      unsubscribe();
      void flushEdits();
    };
  }, [appVisibility, flushEdits]);

  return {
    flushedPatch,
    writeErrorCode,
    flushEdits,
    getQueuedPatch: () => queuedPatchRef.current,
    queuePatch(patch) {
      queuedPatchRef.current = { ...queuedPatchRef.current, ...patch };
      void scheduleFlush();
    },
  };
}
