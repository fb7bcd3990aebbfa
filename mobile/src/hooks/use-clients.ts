import { PLANS, type Business } from '@cuadre/core';
import { selectBusinesses, useAppSelector } from '../store/index.ts';
import { usePlanId } from './use-plan-id.ts';

interface Clients {
  /** After a downgrade there may be more than `clientLimit`. */
  clients: Business[];
  clientLimit: number;
  canAddClient: boolean;
}

export function useClients(): Clients {
  const clients = useAppSelector(selectBusinesses).filter(({ isClient }) => isClient);
  const { clientLimit } = PLANS[usePlanId()];
  return { clients, clientLimit, canAddClient: clients.length < clientLimit };
}
