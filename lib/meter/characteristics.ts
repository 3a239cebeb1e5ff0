import type { CharacteristicId } from '../platform/types';

function expandUuid(assignedNumber: string): string {
  return `0000${assignedNumber}-0000-1000-8000-00805f9b34fb`;
}

function createCharacteristicId(service: string, characteristic: string): CharacteristicId {
  return { serviceUuid: expandUuid(service), characteristicUuid: expandUuid(characteristic) };
}

export const GLUCOSE_SERVICE_UUID = expandUuid('1808');

export const MEASUREMENT = createCharacteristicId('1808', '2a18');
export const MEASUREMENT_CONTEXT = createCharacteristicId('1808', '2a34');
/** Record Access Control Point. */
export const RACP = createCharacteristicId('1808', '2a52');
export const SERIAL_NUMBER = createCharacteristicId('180a', '2a25');

/** Current Time (Contour) and Date Time (Accu-Chek). Both start with the same seven bytes. */
export const CLOCK_CHARACTERISTICS = [
  createCharacteristicId('1805', '2a2b'),
  createCharacteristicId('1808', '2a08'),
];
