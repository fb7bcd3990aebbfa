import type { Receipt } from '@cuadre/core';
import {
  deleteReceipts,
  saveReceipts,
  selectAppPhase,
  selectReceipts,
  loadAllBusinesses,
  undoDeletion,
  updateReceipt,
  type DeletionToken,
} from '../../../mobile/src/store/index.ts';
import { getErrorCode } from '../../../mobile/src/services/index.ts';
import { createErrorResponse } from '../../fake-server/index.ts';
import type { TestDevice } from './test-device.ts';
import { INVOICE, TestEnvironment } from './test-environment.ts';

export const NETWORK_FAULTS = [
  'none',
  'loseRequest',
  'loseAnswer',
  'repeatLater',
  'delayAnswer',
  'serverError',
] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** Only one device edits each of these, so its last confirmed value must be the final one. */
export const EXCLUSIVE_FIELDS = ['printedFilerName', 'documentNumber'] as const;

export interface ExpectedReceipt {
  /** For each exclusive field: the last confirmed value, then any whose write was interrupted. */
  values: Record<string, (string | null)[]>;
  /** The receipt as each deletion saw it. */
  deletedVersions: Receipt[];
  /** The devices that changed it. */
  writerIndexes: Set<number>;
  isDeletionConfirmed: boolean;
  file?: { deviceIndex: number; ncf: string };
}

/** Runs user actions and faults on two devices, and records what the user was told is stored. */
export class SyncModel {
  readonly environment = new TestEnvironment('accountant');
  readonly businessIds = [this.environment.businessId, this.environment.addBusiness()];
  readonly devices: TestDevice[] = [];
  readonly expectedReceipts = new Map<string, ExpectedReceipt>();
  creationCount = 0;
  private readonly deletionTokens: ({ id: string; token: DeletionToken } | undefined)[] = [];
  private valueCount = 0;

  async start(networkFaults: NetworkFault[]) {
    this.environment.account.pageSize = 2;
    this.devices.push(await this.environment.addDevice(), await this.environment.addDevice());
    const { clock } = this.environment;
    for (const device of this.devices) {
      device.interceptor = async (request, send) => {
        const fault = request.path === '/auth/session' ? 'none' : networkFaults.shift();
        if (fault === 'loseRequest') return null;
        if (fault === 'serverError') return createErrorResponse('internal_error');
        const answer = send();
        if (fault === 'repeatLater' && request.idempotencyKey) clock.startTimer(send, 3000);
        if (fault === 'delayAnswer')
          await new Promise((resolve) => clock.startTimer(resolve, 2000));
        return fault === 'loseAnswer' ? null : answer;
      };
    }
  }

  /** Restarts a killed app and signs in again after a 401, as its user would. */
  async recoverDevice(device: TestDevice) {
    if (device.isKilled) await device.restart();
    if (device.select(selectAppPhase) === 'signedOut') {
      device.killAfterWrites(Infinity);
      device.setOnline(true);
      await device.signIn();
    }
    await device.dispatch(loadAllBusinesses());
  }

  listReceipts(device: TestDevice) {
    return this.businessIds.flatMap((businessId) => device.select(selectReceipts, businessId));
  }

  /** `choice` is a random number from 0 to 99, which selects a receipt, a duration or a count. */
  readonly actions = {
    addReceipt: (deviceIndex: number) =>
      this.createReceipt(deviceIndex, (device) => this.environment.addReceipt(device)),
    captureInvoice: (deviceIndex: number) => {
      const ncf = this.createNcf();
      const capture = (device: TestDevice) =>
        this.environment.captureInvoice(device, { ...INVOICE, ncf });
      return this.createReceipt(deviceIndex, capture, { deviceIndex, ncf });
    },
    editField: this.createReceiptAction(async (device, { id }, expected) => {
      const fieldName = EXCLUSIVE_FIELDS[this.devices.indexOf(device)];
      const value = this.createNcf();
      expected.values[fieldName].push(value);
      await device.dispatch(updateReceipt(id, { [fieldName]: value }));
      expected.values[fieldName] = [value];
    }),
    editNcf: this.createReceiptAction((device, { id }) =>
      device.dispatch(updateReceipt(id, { ncf: this.createNcf() })),
    ),
    saveDraft: this.createReceiptAction((device, { id }) => device.dispatch(saveReceipts([id]))),
    moveReceipt: this.createReceiptAction((device, receipt) => {
      const businessId = this.businessIds.find((id) => id !== receipt.businessId);
      return device.dispatch(updateReceipt(receipt.id, { businessId }));
    }),
    deleteReceipt: this.createReceiptAction(async (device, receipt, expected) => {
      expected.deletedVersions.push(receipt);
      const token = await device.dispatch(deleteReceipts([receipt.id]));
      this.deletionTokens[this.devices.indexOf(device)] = { id: receipt.id, token };
      expected.isDeletionConfirmed = true;
    }),
    undoDeletion: async (deviceIndex: number) => {
      const deletion = this.deletionTokens[deviceIndex];
      if (!deletion) return;
      this.deletionTokens[deviceIndex] = undefined;
      const expected = this.getExpectedReceipt(deletion.id);
      expected.isDeletionConfirmed = false;
      await this.devices[deviceIndex].dispatch(undoDeletion(deletion.token));
      if (expected.writerIndexes.size === 1) expected.deletedVersions = [];
    },
    wait: (_deviceIndex: number, choice: number) => this.environment.advanceTime(4 * choice ** 2),
    setOnline: (deviceIndex: number, choice: number) =>
      this.devices[deviceIndex].setOnline(choice > 40),
    revokeToken: (deviceIndex: number) =>
      this.environment.server.revokeToken(this.devices[deviceIndex].disk.credentials.token),
    restart: (deviceIndex: number) => this.devices[deviceIndex].restart(),
    killSoon: (deviceIndex: number, choice: number) =>
      this.devices[deviceIndex].killAfterWrites(choice % 15),
  };

  async runAction(name: keyof SyncModel['actions'], deviceIndex: number, choice: number) {
    const device = this.devices[deviceIndex];
    await this.recoverDevice(device);
    const action = Promise.resolve(this.actions[name](deviceIndex, choice)).catch((error) => {
      if (!['unauthorized', 'not_found'].includes(getErrorCode(error))) throw error;
    });
    await (['wait', 'restart'].includes(name)
      ? action
      : Promise.race([action, device.waitUntilKilled()]));
    await this.environment.advanceTime(0);
  }

  private createNcf() {
    this.valueCount += 1;
    return `E31${String(this.valueCount).padStart(10, '0')}`;
  }

  private getExpectedReceipt(id: string): ExpectedReceipt {
    const expected = this.expectedReceipts.get(id) ?? {
      values: Object.fromEntries(EXCLUSIVE_FIELDS.map((name) => [name, [null]])),
      deletedVersions: [],
      writerIndexes: new Set(),
      isDeletionConfirmed: false,
    };
    this.expectedReceipts.set(id, expected);
    return expected;
  }

  private async createReceipt(
    deviceIndex: number,
    create: (device: TestDevice) => Promise<string>,
    file?: ExpectedReceipt['file'],
  ) {
    this.creationCount += 1;
    const expected = this.getExpectedReceipt(await create(this.devices[deviceIndex]));
    expected.file = file;
    expected.writerIndexes.add(deviceIndex);
  }

  private createReceiptAction(
    change: (device: TestDevice, receipt: Receipt, expected: ExpectedReceipt) => Promise<void>,
  ) {
    return async (deviceIndex: number, choice: number) => {
      const device = this.devices[deviceIndex];
      const receipts = this.listReceipts(device);
      if (receipts.length === 0) return;
      const receipt = receipts[choice % receipts.length];
      const expected = this.getExpectedReceipt(receipt.id);
      expected.writerIndexes.add(deviceIndex);
      await change(device, receipt, expected);
    };
  }
}
