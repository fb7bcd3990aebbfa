let openDialogCount = 0;

/**
 * Wraps a call that opens system UI: a picker, a permission prompt, the share sheet or the store.
 * Android reports each of them as the app going to the background, which would engage the app lock.
 */
export async function trackSystemDialog<Result>(
  openDialog: () => Promise<Result>,
): Promise<Result> {
  openDialogCount += 1;
  try {
    return await openDialog();
  } finally {
    openDialogCount -= 1;
  }
}

export function isSystemDialogOpen(): boolean {
  return openDialogCount > 0;
}
