import type { CharacteristicId } from '../../../lib/platform/types';

// The assigned numbers are repeated here so that a wrong one in lib/meter fails a test.
function createCharacteristic(service: string, characteristic: string): CharacteristicId {
  const expand = (uuid: string) => `0000${uuid}-0000-1000-8000-00805f9b34fb`;
  return { serviceUuid: expand(service), characteristicUuid: expand(characteristic) };
}

export const MEASUREMENT = createCharacteristic('1808', '2a18');
export const CONTEXT = createCharacteristic('1808', '2a34');
export const RACP = createCharacteristic('1808', '2a52');
export const SERIAL_NUMBER = createCharacteristic('180a', '2a25');
export const CLOCKS = {
  current_time: [createCharacteristic('1805', '2a2b')],
  date_time: [createCharacteristic('1808', '2a08')],
  none: [],
};
export const RACP_CODES = { success: 1, opcodeNotSupported: 2, noRecords: 6, notCompleted: 8 };
