import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen.tsx';
import { Spinner } from '../../components/ui/index.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { getErrorCode, type AppErrorCode, type PickedFile } from '../../services/index.ts';
import {
  readImportFile,
  selectImportQueue,
  setImportQueue,
  useAppDispatch,
  useAppSelector,
  type ImportFileResult,
} from '../../store/index.ts';
import { FilePicker } from './FilePicker.tsx';
import { FilePreview } from './FilePreview.tsx';
import { useDescribeNotice } from './use-describe-notice.ts';

type FileResult = ImportFileResult | { status: 'failed'; errorCode: AppErrorCode };

/** Returns null while `file` is being read. */
function useFileResult(file: PickedFile | undefined): FileResult | null {
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ uri: string; result: FileResult } | null>(null);

  // Adding to the queue replaces its objects, which must not read the open file again.
  const { uri, name } = file ?? {};
  useEffect(() => {
    if (uri === undefined) return;
    let isCurrent = true;
    void dispatch(readImportFile({ uri, name }))
      .catch((error: unknown): FileResult => ({ status: 'failed', errorCode: getErrorCode(error) }))
      .then((result) => isCurrent && setLoaded({ uri, result }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, uri, name]);

  return loaded && loaded.uri === uri ? loaded.result : null;
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const describeNotice = useDescribeNotice();
  const [file, ...nextFiles] = useAppSelector(selectImportQueue);
  const result = useFileResult(file);

  useEffect(() => () => void dispatch(setImportQueue([])), [dispatch]);
  const closeFile = (): void => void dispatch(setImportQueue(nextFiles));

  if (!file) return <FilePicker />;
  const fileName = file.name ?? t('import.unnamedFile');
  if (result === null) {
    return (
      <Screen title={t('import.title')} subtitle={fileName} isScrollable={false}>
        <Spinner label={t('import.reading')} />
      </Screen>
    );
  }
  if (result.status !== 'read') {
    const message =
      result.status === 'failed'
        ? getErrorMessage(result.errorCode)
        : describeNotice(result.problem);
    return (
      <FilePicker
        failure={{ fileName, message, onSkip: nextFiles.length > 0 ? closeFile : undefined }}
      />
    );
  }

  const requestedForm = route.params?.form;
  return (
    <FilePreview
      key={file.uri}
      fileName={fileName}
      tables={result.tables}
      spreadsheets={result.spreadsheets}
      requestedForm={requestedForm === '609' ? undefined : requestedForm}
      nextFileCount={nextFiles.length}
      onClose={closeFile}
      onFinish={(form) =>
        nextFiles.length > 0 ? closeFile() : navigation.popTo('FormList', { form })
      }
    />
  );
}
