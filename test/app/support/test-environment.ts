import { setImmediate } from 'node:timers/promises';
import type { PlanId } from '@cuadre/core';
import { addReceipts, captureReceipts, saveReceipts } from '../../../mobile/src/store/index.ts';
import { FakeServer, type FakeInvoice } from '../../fake-server/index.ts';
import { ManualClock } from './manual-clock.ts';
import { TestDevice } from './test-device.ts';

/** Longer than the poll interval and than any backoff. */
const SYNC_CYCLE_MS = 35_000;

export const INVOICE = {
  issuerTaxId: '130999015',
  issuerName: 'Ferretería El Yunque Azul SRL',
  ncf: 'B0100000001',
  issueDate: '2026-12-15',
  subtotal: '1000.00',
  itbis: '180.00',
  total: '1180.00',
} satisfies FakeInvoice;

/** One account with its own business on a fake server, and the devices that use it. */
export class TestEnvironment {
  readonly email = 'colmado@cuadre.test';
  readonly clock = new ManualClock('2027-01-07T15:00:00Z');
  readonly server = new FakeServer(() => this.clock.now());
  readonly account = this.server.getAccount(this.email);
  readonly businessId: string;
  private lastIdNumber = 0;

  constructor(plan: PlanId = 'free') {
    this.account.user.plan = plan;
    this.businessId = this.addBusiness({ isClient: false });
  }

  /** The business, form and period of a new purchase. */
  get target() {
    return { businessId: this.businessId, form: '606', period: '202612' } as const;
  }

  createId() {
    this.lastIdNumber += 1;
    return `00000000-0000-4000-8000-${this.lastIdNumber.toString(16).padStart(12, '0')}`;
  }

  /** Adds a client on the server, and returns its id. */
  addBusiness(overrides = {}): string {
    const business = {
      name: 'Colmado Los Almendros SRL',
      taxId: '130999996',
      defaultPeriod: '202612',
      isClient: true,
    };
    return this.account.createRecord('businesses', {
      ...business,
      id: this.createId(),
      ...overrides,
    }).id;
  }

  /** Returns a device that is signed in and synchronized. */
  async addDevice() {
    const device = new TestDevice(this);
    await device.restart();
    await device.signIn();
    return device;
  }

  /** Runs all the work that falls due within `durationMs`. */
  async advanceTime(durationMs = SYNC_CYCLE_MS) {
    const endTime = this.clock.time + durationMs;
    // The devices do no real I/O, so their pending work ends within one turn of the event loop.
    do await setImmediate();
    while (this.clock.runNextTimer(endTime));
    this.clock.time = endTime;
  }

  /** Gives every device time to send its changes, and then to receive the others'. */
  async waitForSync() {
    await this.advanceTime(2 * SYNC_CYCLE_MS);
  }

  /** Saves a valid purchase on `device`, and returns its id. */
  async addReceipt(device: TestDevice, overrides = {}): Promise<string> {
    const { issuerTaxId: counterpartyTaxId, issueDate, subtotal: amountGoods, itbis } = INVOICE;
    const ncf = `B01${String(this.lastIdNumber).padStart(8, '0')}`;
    const fields = {
      ...this.target,
      counterpartyTaxId,
      ncf,
      issueDate,
      amountGoods,
      itbis,
      ...overrides,
    };
    const [receiptId] = await device.dispatch(addReceipts([fields]));
    return receiptId;
  }

  /** Captures one file on `device`, and returns the receipt's id without waiting for its reading. */
  async captureInvoice(
    device: TestDevice,
    invoice: FakeInvoice = INVOICE,
    format?: 'pdf',
  ): Promise<string> {
    const receipts = [[device.pickFile(invoice, format)]];
    const [result] = await device.dispatch(captureReceipts({ ...this.target, receipts }));
    if (result.status !== 'captured') throw new Error(`Capture failed: ${JSON.stringify(result)}`);
    return result.receiptId;
  }
}

export async function createSignedInDevice(plan?: PlanId) {
  const environment = new TestEnvironment(plan);
  const { account, businessId } = environment;
  return { environment, account, businessId, device: await environment.addDevice() };
}

/** Captures one file, waits for its reading and saves it. Returns the receipt's id. */
export async function saveInvoice({ environment, device }, invoice = INVOICE, format?: 'pdf') {
  const id = await environment.captureInvoice(device, invoice, format);
  await environment.advanceTime(0);
  await device.dispatch(saveReceipts([id]));
  return id;
}
