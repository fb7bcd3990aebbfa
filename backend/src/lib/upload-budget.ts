import { LIMITS } from '@cuadre/core';
import { ApiError } from './api-error.ts';

const MAX_BYTES_PER_USER = LIMITS.fileBytes + LIMITS.jsonBytes;
const MAX_BYTES_PER_PROCESS = 2 * MAX_BYTES_PER_USER;

/** Raises a request's allocation to `byteCount`, or throws `reader_busy`. */
export type ReserveBytes = (byteCount: number) => void;

interface Allocation {
  userId: string;
  byteCount: number;
}

// A request that is alone always fits, so every input within LIMITS can be served.
function isOverBudget(byteCount: number, others: Allocation[], maxBytes: number): boolean {
  const allocatedBytes = others.reduce((sum, other) => sum + other.byteCount, 0);
  return allocatedBytes > 0 && allocatedBytes + byteCount > maxBytes;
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
    const othersOfUser = others.filter((other) => other.userId === allocation.userId);
    if (
      isOverBudget(byteCount, others, MAX_BYTES_PER_PROCESS) ||
      isOverBudget(byteCount, othersOfUser, MAX_BYTES_PER_USER)
    ) {
      throw new ApiError('reader_busy', 'Too many uploads are in progress');
    }
    allocation.byteCount = byteCount;
  }
}
