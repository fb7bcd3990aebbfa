interface StackFrame {
  file: string;
  method?: string;
  lineNumber?: number;
  columnNumber?: number;
  inProject?: boolean;
}

export interface ReportedException {
  errorClass: string;
  errorMessage: string;
  stacktrace: StackFrame[];
  type: string;
}

export const REDACTED = '[REDACTED]';

const ERROR_CLASS = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE = /^([a-z]+(_[a-z]+)+|E[A-Z_]+)$/;
const SCRIPT_FILE = /^node:|\.([cm]?js|tsx?|(js)?bundle|hbc)$/;
const FUNCTION_NAME = /^(async |new )?[A-Za-z_$][\w$.<>]*$/;

/** The constant parts of the engines' own messages. The rest of a message may quote any value. */
const ENGINE_PHRASE = new RegExp(
  [
    'Cannot (read|set|destructure) propert(y|ies)',
    'is not (a function|a constructor|an object|defined|iterable|valid JSON)',
    'Maximum (call stack size|update depth) exceeded',
    'Invalid (time value|array length|string length)',
    'Minified React error #\\d{1,3}',
    'JSON Parse error',
  ].join('|'),
);

function scrubFrames({ stacktrace, errorMessage }: ReportedException): StackFrame[] {
  return stacktrace.flatMap(({ file = '', method = '', lineNumber, columnNumber, inProject }) => {
    const scriptFile = file.replace(/[?#].*/, '');
    // A stack starts with the message, whose lines the stack parser can mistake for frames.
    const isMessageLine = errorMessage.includes(`${file}:${lineNumber}`);
    if (lineNumber === undefined || isMessageLine || !SCRIPT_FILE.test(scriptFile)) return [];
    const functionName = FUNCTION_NAME.test(method) ? method : undefined;
    return [{ file: scriptFile, method: functionName, lineNumber, columnNumber, inProject }];
  });
}

function findErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return typeof code === 'string' && ERROR_CODE.test(code) ? code : undefined;
}

/** Keeps the class and the code locations. The message becomes `error.code` or a constant phrase. */
export function scrubException(exception: ReportedException, error: unknown): ReportedException {
  const { errorClass, errorMessage, type } = exception;
  return {
    errorClass: ERROR_CLASS.test(errorClass) ? errorClass : 'Error',
    errorMessage: findErrorCode(error) ?? ENGINE_PHRASE.exec(errorMessage)?.[0] ?? REDACTED,
    stacktrace: scrubFrames(exception),
    type,
  };
}
