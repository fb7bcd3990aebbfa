import { LIMITS } from '@cuadre/core';
import { ApiError } from './api-error.ts';

const MAX_BYTES_PER_PROCESS = LIMITS.bytesPerReceipt;
const MAX_BYTES_PER_USER = LIMITS.fileBytes;

/** Raises a request's allocation to `byteCount`, or throws `reader_busy`. */
export type ReserveBytes = (byteCount: number) => void;

interface Allocation {
  userId: string;
  byteCount: number;
}

function sumBytes(allocations: Allocation[]): number {
  return allocations.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Bounds the uploaded bytes in this process's memory, and one user's share of them. */
export class UploadBudget {
  private readonly allocations = new Set<Allocation>();

  /** What `operation` reserves is released when it settles. */
  async runWithAllocation<Result>(
    userId: string,
    operation: (reserveBytes: ReserveBytes) => Promise<Result>,
  ): Promise<Result> {
    const allocation = { userId, byteCount: 0 };
    this.allocations.add(allocation);
    try {
      return await operation((byteCount) => this.growAllocation(allocation, byteCount));
    } finally {
      this.allocations.delete(allocation);
    }
  }

  private growAllocation(allocation: Allocation, byteCount: number): void {
    if (byteCount <= allocation.byteCount) return;
    const others = [...this.allocations].filter((other) => other !== allocation);
    const userBytes = sumBytes(others.filter(({ userId }) => userId === allocation.userId));
    // A user's only request may exceed their share, so that every input within LIMITS is served.
    const exceedsUserShare = userBytes > 0 && userBytes + byteCount > MAX_BYTES_PER_USER;
    if (exceedsUserShare || sumBytes(others) + byteCount > MAX_BYTES_PER_PROCESS) {
      throw new ApiError('reader_busy', 'Too many uploads are in progress');
    }
    allocation.byteCount = byteCount;
  }
}
