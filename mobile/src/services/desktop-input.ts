import type { Unsubscribe } from './device.ts';
import type { PickedFile } from './files.ts';

export interface FileDropListener {
  /** Files are being dragged over the window, or no longer are. */
  onDragChange(isDragging: boolean): void;
  onDrop(files: PickedFile[]): void;
}

export interface FileDrop {
  /** Only the most recent subscriber receives events. */
  subscribe(listener: FileDropListener): Unsubscribe;
}

export interface Shortcut {
  /** A value of `KeyboardEvent.key`, in any letter case: "Enter", "ArrowRight", "s". */
  key: string;
  /** Control, or Command on macOS. */
  control?: boolean;
  alt?: boolean;
}

export interface KeyboardShortcuts {
  /** Ignored while a dialog is open and, without `control` or `alt`, while the user is typing. */
  subscribe(shortcut: Shortcut, listener: () => void): Unsubscribe;
}
