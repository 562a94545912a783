import { randomUUID } from 'node:crypto';
import { buildCreateJobRequest } from '@/services/api/endpoints/jobs.api';
import { DirectClient } from './api';
import { Company } from './Company';
import { incrementCounter } from './counters';
import { rethrowUnlessInjected } from './FaultInjector';
import {
  expectCacheEqualsDownload,
  expectJobsCreatedOnce,
  expectVisibleJobsOnly,
  expectVisitsStoredOnce,
} from './invariants';
import { runManagerAction } from './managerActions';
import { Phone } from './Phone';
import { deliverAllVisits, recoverPhone } from './recovery';
import { Technician } from './Technician';

/** A phone that two technicians share, and the phone of a manager or a client. */
export class Simulation {
  private readonly savedJobTitles: string[] = [];
  private readonly technician: Technician;
  private readonly managerErrors: unknown[] = [];

  private constructor(
    private readonly company: Company,
    private readonly phones: { fieldPhone: Phone; officePhone: Phone },
  ) {
    this.technician = new Technician(phones.fieldPhone);
  }

  static async runSchedule(apiUrl: string, schedule) {
    const company = await Company.create(apiUrl);
    const createPhone = user =>
      Phone.create(apiUrl, user, schedule.syncPageSize);
    const simulation = new Simulation(company, {
      fieldPhone: await createPhone(company.technicians[0]),
      officePhone: await createPhone(company[schedule.officeUser]),
    });
    for (const step of schedule.steps) {
      await simulation.runStep(step);
      incrementCounter('steps');
    }
    await simulation.checkInvariants();
    incrementCounter('schedules');
  }

  private async runStep(step) {
    const phone = this.phones[step.phoneName];
    phone.faults.push(
      ...step.faults.map(fault => this.bindFault(phone, fault)),
    );
    if (step.managerAction) {
      await runManagerAction(this.company, step.managerAction);
    }
    if (step.action === 'toggleNetwork') {
      phone.isOffline = !phone.isOffline;
    }
    if (await phone.ensureSignedIn()) {
      await this.runAction(phone, step).catch(rethrowUnlessInjected);
      await phone.waitUntilIdle();
    }
  }

  private bindFault(phone: Phone, { kind, skipCount, managerAction }) {
    const runBefore = {
      signOut: () => {
        phone.manager.signOut().catch(() => {});
      },
      // The app would take a rejection here for a network error.
      managerActsBetweenRequests: () =>
        runManagerAction(this.company, managerAction).catch(error =>
          this.managerErrors.push(error),
        ),
    }[kind];
    return { kind, skipCount, runBefore };
  }

  private async runAction(phone: Phone, { action, index, waitMs }) {
    switch (action) {
      case 'addPhoto':
      case 'closeVisit': {
        const visitId = await this.technician.openVisit(index);
        return visitId && phone.workspace && this.technician[action](visitId);
      }
      case 'createJob':
        return phone.user.role === 'manager'
          ? this.queueJobCreation(phone)
          : phone.refresh();
      case 'switchUser':
        return this.switchTechnician();
      case 'revokeSession':
        return this.revokeSession(phone);
      case 'wait':
        return phone.advanceClock(waitMs);
      case 'restart':
        return phone.restart();
      default:
        return phone.refresh();
    }
  }

  private async queueJobCreation({ workspace }: Phone) {
    const title = randomUUID();
    const body = this.company.buildJobBody({ title });
    await workspace.outbox.enqueue({
      request: buildCreateJobRequest(body),
      label: { action: 'createJob', subject: title },
    });
    this.savedJobTitles.push(title);
  }

  private async switchTechnician() {
    const { fieldPhone } = this.phones;
    fieldPhone.user = this.company.technicians.find(
      user => user !== fieldPhone.user,
    );
    await fieldPhone.ensureSignedIn();
  }

  /** The phone finds out at its next request, as when both tokens have expired. */
  private async revokeSession({ workspace }: Phone) {
    const { refreshToken } = workspace.session;
    const api = new DirectClient(this.company.apiUrl);
    await api.call('POST', '/auth/logout', { refreshToken });
    incrementCounter('fault: revokeSession');
  }

  private async checkInvariants() {
    const { company, phones } = this;
    await recoverPhone(phones.officePhone);
    await deliverAllVisits(this.technician);
    await phones.officePhone.refresh();
    expect(this.managerErrors).toEqual([]);

    const adminRecords = await company.api.downloadRecords();
    expectJobsCreatedOnce(this.savedJobTitles, adminRecords);
    for (const phone of Object.values(phones)) {
      await expectCacheEqualsDownload(company, phone);
      expectVisibleJobsOnly(phone, adminRecords);
    }

    const savedVisits = [...this.technician.savedVisits.values()];
    if (
      savedVisits.some(({ userId }) => userId !== phones.fieldPhone.user.id)
    ) {
      await this.switchTechnician();
      await deliverAllVisits(this.technician);
    }
    await expectVisitsStoredOnce(company, this.technician);
  }
}
