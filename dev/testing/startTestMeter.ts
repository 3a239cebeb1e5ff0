import { startMeterService } from '../../lib/meter/meterService';
import { MINUTE_MS, SECOND_MS } from '../../lib/units/time';
import { FakeMeter } from '../fakes/meter/FakeMeter';
import { startTestAlarms } from './startTestAlarms';

/** Starts the meter and alarm services beside an unpaired fake meter. */
export async function startTestMeter(settings = {}) {
  const phone = await startTestAlarms();
  const { adapters, clock, records } = phone;
  const fakeMeter = new FakeMeter(clock);
  fakeMeter.configure(settings);
  adapters.bluetooth.addPeripheral(fakeMeter);
  const service = await startMeterService({ adapters, records });
  const listStoredReadings = () => records.listRecords('glucose_readings');

  return {
    ...phone,
    fakeMeter,
    service,
    listStoredReadings,
    listValues: async () => (await listStoredReadings()).map((reading) => reading.valueMgdl),
    listAgesMin: async () =>
      (await listStoredReadings()).map((reading) =>
        Math.round((clock.getTimeMs() - Date.parse(reading.takenAt)) / MINUTE_MS),
      ),
    async pairMeter({
      meter = fakeMeter,
      signal = new AbortController().signal,
      durationMs = 0,
    } = {}) {
      const pairing = service.pairMeter(
        { hwAddress: meter.hwAddress, name: meter.name, rssiDbm: null },
        signal,
      );
      await clock.advance(durationMs);
      return pairing;
    },
    /** Takes each reading and waits until the meter has disconnected again. */
    async takeReadings(...valuesMgdl) {
      for (const valueMgdl of valuesMgdl) {
        fakeMeter.takeReading(valueMgdl);
        await clock.advance(5 * SECOND_MS);
      }
    },
  };
}
