import { startDevServer } from '@cuadre/dev';
import { createAppleVerifier } from '../../../backend/src/integrations/stores/apple-verifier.ts';
import { createGoogleVerifier } from '../../../backend/src/integrations/stores/google-verifier.ts';
import { refreshSubscriptions } from '../../../backend/src/services/subscriptions/refresh-subscriptions.ts';
import { startMockAppStore } from '../../mocks/app-store.ts';
import { startMockGooglePlay } from '../../mocks/google-play.ts';
import type { ApiClient } from './api-client.ts';

const HOUR_MS = 60 * 60 * 1000;

export async function getPlan({ client }: { client: ApiClient }) {
  return (await client.get('/me')).body.user.plan;
}

/** Starts the backend with its real verifiers on the mock stores. */
export async function startBillingServer() {
  const appStore = await startMockAppStore();
  const googlePlay = await startMockGooglePlay();
  const startTime = new Date();
  const server = await startDevServer({
    dependencies: {
      getNow: () => startTime,
      purchaseVerifiers: {
        apple: createAppleVerifier(appStore.credentials, appStore.urls),
        google: createGoogleVerifier(googlePlay.credentials, googlePlay.urls),
      },
    },
  });

  const getTimeAtHour = (hour: number) => new Date(startTime.getTime() + hour * HOUR_MS);

  return {
    ...server,
    appStore,
    googlePlay,
    getTimeAtHour,
    buildLineItem: (planId: string, expiryHour: number) => ({
      productId: `app.cuadre.${planId}.monthly`,
      expiryTime: getTimeAtHour(expiryHour).toISOString(),
    }),
    /** Runs the job with a later clock. The server's own clock stands still, so its job idles. */
    refreshAtHour: (hour: number) =>
      refreshSubscriptions({ ...server.context, getNow: () => getTimeAtHour(hour) }),
    async resetState() {
      Object.assign(appStore.failures, { Production: undefined, Sandbox: undefined });
      googlePlay.failures.api = undefined;
      await server.context.database.execute('delete from subscriptions');
    },
    close: () => Promise.all([server.close(), appStore.close(), googlePlay.close()]),
  };
}
