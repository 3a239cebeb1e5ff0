import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakePatch } from '../fakes/patch/FakePatch';
import { renderApp } from './renderApp';
import { saveGlucoseReading } from '../../lib/alarms/glucoseAlarms';
import { readSettings } from '../../lib/records/settingsQueries';
import { MINUTE_MS, toIsoTime } from '../../lib/units/time';
import { HOLD_DURATION_MS } from '../../components/ui/HoldButton';

const THERAPY_SETTINGS = { carbRatio: 10, targetMgdl: 110, sensitivity: 50 };

/** Renders a wearer's app beside a 100 U patch, which by default is paired and runs 0.8 U/h. */
export async function renderWearer({ route = '/', isPaired = true, settings = {} } = {}) {
  let patch;
  let wearer;
  const app = await renderApp({
    role: 'wearer',
    route,
    async beforeRender({ adapters, services }) {
      wearer = services.state.getState().wearer;
      patch = new FakePatch(adapters.clock);
      adapters.bluetooth.addPeripheral(patch);
      await wearer.records.transact(async (transaction) => {
        const defaults = { ...(await readSettings(transaction)), ...THERAPY_SETTINGS };
        await transaction.saveRecord('settings', { ...defaults, ...settings });
      });
      if (!isPaired) return;
      await wearer.patch.pair(patch.hwAddress, patch.pairingCode);
      const program = { name: 'Weekday', segments: [{ startHour: 0, rateUh: 0.8 }] };
      await wearer.patch.activateProgram((await wearer.patch.saveProgram(program)).programId);
      await adapters.clock.advance(0);
    },
  });

  /** Runs `action`, then renders what follows from it. */
  async function perform(action) {
    await act(async () => void (await action()));
    await app.advanceClock(0);
    await app.advanceClock(0);
  }

  return {
    ...app,
    patch,
    wearer,
    perform,
    press: (name, role = 'button') => {
      fireEvent.press(screen.getByRole(role, { name }));
      return perform(() => undefined);
    },
    fill: (label, text) => fireEvent.changeText(screen.getByLabelText(label), text),

    async hold(name) {
      fireEvent(screen.getByRole('button', { name }), 'pressIn');
      await perform(() => jest.advanceTimersByTimeAsync(HOLD_DURATION_MS));
    },

    saveReading(valueMgdl, ageMin = 0) {
      const nowMs = app.adapters.clock.getTimeMs();
      const reading = {
        id: app.adapters.createUuid(),
        valueMgdl,
        source: 'meter',
        takenAt: toIsoTime(nowMs - ageMin * MINUTE_MS),
        deviceId: null,
        meterLimit: null,
        isTimeEstimated: false,
      };
      return perform(() =>
        wearer.records.transact((transaction) => saveGlucoseReading(transaction, reading, nowMs)),
      );
    },

    startBolus(units) {
      const entries = { carbsG: null, glucoseMgdl: null, isGlucoseTyped: false };
      const confirmation = wearer.patch.createConfirmation();
      return perform(() => wearer.patch.deliverBolus({ confirmation, units, ...entries }));
    },
  };
}

export const getButton = (name) => screen.getByRole('button', { name });
