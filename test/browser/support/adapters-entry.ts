export { archive } from '../../../mobile/platform/browser/archive.ts';
export { keyboardShortcuts } from '../../../mobile/platform/browser/keyboard-shortcuts.ts';
export { pickedFiles } from '../../../mobile/platform/browser/picked-files.ts';
export { sharing } from '../../../mobile/platform/browser/sharing.ts';
export { storage } from '../../../mobile/platform/browser/storage.ts';
