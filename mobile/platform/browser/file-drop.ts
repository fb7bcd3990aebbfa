import type { FileDrop, FileDropListener, PickedFile } from '../../src/services/index.ts';

function convertFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type };
}

export function createFileDrop(): FileDrop {
  let listeners: FileDropListener[] = [];
  // Each element under the pointer fires its own pair of `dragenter` and `dragleave`.
  let dragDepth = 0;

  function setDragDepth(depth: number): void {
    dragDepth = Math.max(0, depth);
    listeners.at(-1)?.onDragChange(dragDepth > 0);
  }

  function handleDragEvent(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Also without a listener: the browser would leave the app to open the file.
    event.preventDefault();
    if (event.type === 'dragenter') setDragDepth(dragDepth + 1);
    if (event.type === 'dragleave') setDragDepth(dragDepth - 1);
    if (event.type === 'drop') {
      setDragDepth(0);
      listeners.at(-1)?.onDrop(Array.from(event.dataTransfer.files, convertFile));
    }
  }

  for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
    window.addEventListener(type, handleDragEvent);
  }
  return {
    subscribe(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
}
