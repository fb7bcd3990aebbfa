/// <reference lib="dom" />
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { ReadError } from '../invoice-reader.ts';

const MAX_HEAP_BYTES = 192 * 1024 * 1024;
const OUTPUT_BUFFER_BYTES = 32;

export interface Pdfium {
  api: WrappedPdfiumModule;
  /** The address of a 4-byte slot for an output parameter. A struct takes consecutive slots. */
  getOutputPointer(slotIndex: number): number;
  getOutput(slotIndex: number, type: 'i32' | 'float'): number;
  /** False once the instance has crashed or run out of memory. */
  isUsable(): boolean;
  /** Runs calls to `api`, and turns a crash or an exhausted heap into a `ReadError`. */
  runGuarded<Result>(operation: () => Result): Result;
}

/** A PDFium instance with a capped heap, which stops a stream that inflates without bound. */
export async function instantiatePdfium(module: WebAssembly.Module): Promise<Pdfium> {
  let failure: ReadError | undefined;

  const api = await init({
    instantiateWasm(imports, receiveInstance) {
      const resizeHeap = imports.env?.emscripten_resize_heap as (byteCount: number) => boolean;
      const resizeCappedHeap = (byteCount: number): boolean => {
        // The size arrives as a signed 32-bit integer.
        if (byteCount >>> 0 <= MAX_HEAP_BYTES) return resizeHeap(byteCount);
        failure = new ReadError(
          'file_too_large',
          `The PDF unpacks to over ${MAX_HEAP_BYTES} bytes.`,
        );
        return false;
      };
      const env = { ...imports.env, emscripten_resize_heap: resizeCappedHeap };
      const instance = new WebAssembly.Instance(module, { ...imports, env });
      receiveInstance(instance);
      return instance.exports;
    },
    printErr: () => undefined,
  });
  api.PDFiumExt_Init();
  const outputBuffer = api.pdfium.wasmExports.malloc(OUTPUT_BUFFER_BYTES);
  const getOutputPointer = (slotIndex: number): number => outputBuffer + 4 * slotIndex;

  return {
    api,
    getOutputPointer,
    getOutput: (slotIndex, type) => api.pdfium.getValue(getOutputPointer(slotIndex), type),
    isUsable: () => failure === undefined,
    runGuarded(operation) {
      try {
        const result = operation();
        if (!failure) return result;
      } catch (error) {
        if (!failure && error instanceof ReadError) throw error;
        failure ??= new ReadError('unreadable_file', `PDFium crashed: ${String(error)}`);
      }
      throw failure;
    },
  };
}
