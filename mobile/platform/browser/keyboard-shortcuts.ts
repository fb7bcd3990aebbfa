import type { KeyboardShortcuts, Shortcut } from '../../src/services/index.ts';

function matchesShortcut(
  event: KeyboardEvent,
  { key, control = false, alt = false }: Shortcut,
): boolean {
  const { target } = event;
  const isTyping = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  if (isTyping && !control && !alt) return false;
  if ((event.ctrlKey || event.metaKey) !== control || event.altKey !== alt) return false;
  // On macOS, Alt with a letter reports another character, so the physical key is compared too.
  return event.key.toLowerCase() === key.toLowerCase() || event.code === `Key${key.toUpperCase()}`;
}

export const keyboardShortcuts: KeyboardShortcuts = {
  subscribe(shortcut, listener) {
    const handleKeyDown = (event: KeyboardEvent): void => {
      const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
      if (isDialogOpen || !matchesShortcut(event, shortcut)) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) listener();
    };
    // The capture phase, because react-native-web's text inputs stop key events from bubbling.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};
