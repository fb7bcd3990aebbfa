import type { Receipt } from '@cuadre/core';
import { useEffect, useState } from 'react';
import { useServices, type FileArchive } from '../../services/index.ts';
import { useAppDispatch } from '../hooks.ts';
import { loadReceiptFiles, type ReceiptFiles } from './receipt-files.ts';

function releasePages(archive: FileArchive, files: ReceiptFiles | undefined): void {
  if (files?.status !== 'available') return;
  for (const { uri } of files.pages) archive.releaseUri(uri);
}

/** Returns this device's files of a receipt, and follows them when they are read or renamed. */
export function useReceiptFiles(receipt: Receipt): ReceiptFiles {
  const { id, createdAt, fileHash, filePath, awaiting } = receipt;
  const hasFile = fileHash !== null || filePath !== null;
  const { archive } = useServices();
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ id: string; files: ReceiptFiles }>();

  useEffect(() => {
    if (!hasFile) return undefined;
    let isCurrent = true;
    void dispatch(loadReceiptFiles({ id, createdAt }))
      .catch((): ReceiptFiles => ({ status: 'missing' }))
      .then((files) => (isCurrent ? setLoaded({ id, files }) : releasePages(archive, files)));
    return () => {
      isCurrent = false;
    };
  }, [archive, dispatch, id, createdAt, hasFile, filePath, awaiting]);

  useEffect(() => () => releasePages(archive, loaded?.files), [archive, loaded]);

  if (!hasFile) return { status: 'none' };
  return loaded?.id === id ? loaded.files : { status: 'loading' };
}
