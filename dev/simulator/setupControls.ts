import { createLoginStore } from '../../lib/account/loginStore';
import type { Credentials } from '../../lib/account/types';
import type { BasalSegment, RecordTable, Settings, TableRecord } from '../../lib/api/types';
import type { PermissionName } from '../../lib/platform/types';
import { readSettings } from '../../lib/records/settingsQueries';
import type { AppServices, WearerServices } from '../../lib/services/types';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, type DemoAccountName } from '../demo/demoAccounts';
import type { SimulatedPhone } from './simulatedPhone';

export interface PatchSetup {
  /** 100 U by default. */
  reservoirU?: number;
  /** Creates and starts a program. By default the wearer's own runs, or else 0.8 U/h all day. */
  segments?: BasalSegment[];
}

const PERMISSION_NAMES: PermissionName[] = ['notifications', 'bluetooth', 'location'];
const DEFAULT_SEGMENTS = [{ startHour: 0, rateUh: 0.8 }];

function assertOutcome(step: string, result: { outcome: string }, expectedOutcome: string): void {
  if (result.outcome !== expectedOutcome) throw new Error(`${step}: ${JSON.stringify(result)}`);
}

/** Shortcuts through the app's real services, to states that take many taps to reach. */
export function createSetupControls({ adapters, devices }: SimulatedPhone, services: AppServices) {
  function getWearer(): WearerServices {
    const { wearer } = services.state.getState();
    if (!wearer) throw new Error('no wearer is signed in');
    return wearer;
  }

  /** Signs in, grants what is undetermined and skips the Permissions screen. Returns the token. */
  async function signIn(credentials: Credentials): Promise<string | null> {
    for (const name of PERMISSION_NAMES) await services.permissions.request(name);
    await services.account.signIn({ ...credentials, replacePhone: true });
    await services.account.completePermissionsStep();
    const { account } = services.state.getState();
    return account && createLoginStore(adapters).readToken(account.id);
  }

  async function findProgramId(segments?: BasalSegment[]): Promise<string> {
    const { patch } = getWearer();
    const { programs } = patch.state.getState();
    const storedProgram = programs.find((program) => program.active) ?? programs[0];
    if (storedProgram && !segments) return storedProgram.id;
    const result = await patch.saveProgram({
      name: programs.length === 0 ? 'Weekday' : `Program ${programs.length + 1}`,
      segments: segments ?? DEFAULT_SEGMENTS,
    });
    assertOutcome('saveProgram', result, 'accepted');
    return result.programId;
  }

  /** Pairs a new patch, in place of any other, and starts a basal program. */
  async function pairPatch({ reservoirU, segments }: PatchSetup = {}): Promise<void> {
    const { patch } = getWearer();
    if (patch.state.getState().patch) await patch.removeUnreachable();
    const { hwAddress, pairingCode } = devices.replacePatch(reservoirU);
    assertOutcome('pair', await patch.pair(hwAddress, pairingCode), 'paired');
    const programId = await findProgramId(segments);
    assertOutcome('activateProgram', await patch.activateProgram(programId), 'accepted');
    await patch.checkStatus();
  }

  async function pairMeter(): Promise<void> {
    const { hwAddress, name } = devices.meter;
    devices.meter.wake();
    const result = await getWearer().meter.pairMeter(
      { hwAddress, name, rssiDbm: null },
      new AbortController().signal,
    );
    if (!result.isPaired) throw new Error(`pairMeter: ${result.failure}`);
  }

  return {
    signIn,
    pairPatch,
    pairMeter,

    /** A wearer also gets a running patch and a meter, unless this phone has them. */
    async signInAsDemo(name: DemoAccountName): Promise<void> {
      const { email } = DEMO_ACCOUNTS[name];
      const previousEmail = services.state.getState().account?.email;
      if (previousEmail && previousEmail !== email) await services.account.signOut();
      await signIn({ email, password: DEMO_PASSWORD });
      const { wearer } = services.state.getState();
      if (!wearer) return;
      const { patch } = wearer.patch.state.getState();
      if (patch?.hwAddress !== devices.patch.hwAddress) await pairPatch();
      if (!wearer.meter.state.getState().meter) await pairMeter();
    },

    /** Starts a bolus and returns its id. It does not wait for the delivery. */
    async startBolus(units: number, carbsG: number | null = null): Promise<string> {
      const { patch } = getWearer();
      const confirmation = patch.createConfirmation();
      const request = { confirmation, units, carbsG, glucoseMgdl: null, isGlucoseTyped: false };
      assertOutcome('deliverBolus', await patch.deliverBolus(request), 'stored');
      return confirmation.id;
    },

    async startTempBasal(percent: number, durationMin: number): Promise<void> {
      const { patch } = getWearer();
      const result = await patch.startTempBasal(
        { percent, durationMin },
        patch.createConfirmation(),
      );
      assertOutcome('startTempBasal', result, 'accepted');
    },

    async updateSettings(changes: Partial<Settings>): Promise<void> {
      await getWearer().records.transact(async (transaction) =>
        transaction.saveRecord('settings', { ...(await readSettings(transaction)), ...changes }),
      );
    },

    /** Writes records to the phone's database, from where they upload. */
    async saveRecords(records: TableRecord[]): Promise<void> {
      await getWearer().records.transact(async (transaction) => {
        for (const { table, payload } of records) await transaction.saveRecord(table, payload);
      });
    },

    listRecords: (table: RecordTable) => getWearer().records.listRecords(table),
  };
}
