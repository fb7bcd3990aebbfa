import type { PlanId } from '@cuadre/core';
import { selectUser, useAppSelector } from '../store/index.ts';

export function usePlanId(): PlanId {
  return useAppSelector(selectUser)?.plan ?? 'free';
}
