import { useAppNavigation } from '../navigation/routes.ts';
import type { PickedFile } from '../services/index.ts';
import { setImportQueue, useAppDispatch } from '../store/index.ts';

/** Includes the formats that Import cannot read, because it says how to convert them. */
export function isSpreadsheetFile({ name }: PickedFile): boolean {
  return /\.(csv|tsv|txt|xls[xmb]?|ods)$/i.test(name ?? '');
}

export function useOpenImport(): (files: readonly PickedFile[]) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (files) => {
    void dispatch(setImportQueue(files));
    navigation.navigate('Import', undefined, { pop: true, merge: true });
  };
}
