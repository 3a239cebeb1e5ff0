import fc from 'fast-check';

import { createFrameDecoder, encodeCommand } from './codec';

const ID = '00000001-0000-4000-8000-000000000001';
const PROGRESS = { evt: 'progress', id: ID, units: 0.5 };

const toBytes = (text) => new TextEncoder().encode(text);
const toLine = (frame) => `${JSON.stringify(frame)}\n`;

test('splits a command into chunks of mtu - 3 bytes that end in one newline', () => {
  const command = { cmd: 'bolus', id: ID, units: 1.15, controllerId: ID };
  const chunks = encodeCommand(command, 23);
  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBe(20);
  expect(Buffer.concat(chunks).toString()).toBe(toLine(command));
});

test('decodes the same frames wherever the bytes are split', () => {
  const bytes = toBytes(toLine({ ack: ID, ok: false, err: 'défaut' }) + toLine(PROGRESS));
  const property = fc.property(fc.integer({ min: 1, max: bytes.length }), (chunkSize) => {
    const decodeChunk = createFrameDecoder();
    const frames = [];
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      frames.push(...decodeChunk(bytes.slice(offset, offset + chunkSize)));
    }
    expect(frames).toEqual([{ evt: 'ack', id: ID, ok: false, err: 'défaut' }, PROGRESS]);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['text that is not JSON', '{"evt":'],
  ['an empty line', ''],
  ['an unknown event', '{"evt":"explode"}'],
  ['an amount given as text', JSON.stringify({ ...PROGRESS, units: '2' })],
  ['an infinite amount', `{"evt":"progress","id":"${ID}","units":1e999}`],
  ['an id that is no UUID', JSON.stringify({ ...PROGRESS, id: 'a' })],
  ['a logged event without seq', JSON.stringify({ evt: 'resumed', id: ID, uptimeSec: 1 })],
  ['a frame over 4 KB', JSON.stringify({ ...PROGRESS, padding: 'x'.repeat(4096) })],
])('refuses %s and decodes the next frame', (_name, text) => {
  const frames = createFrameDecoder()(toBytes(`${text}\n${toLine(PROGRESS)}`));
  expect(frames).toEqual([expect.any(Error), PROGRESS]);
});

test('recovers from any bytes at the next newline', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 300 }), (bytes) => {
    const decodeChunk = createFrameDecoder();
    decodeChunk(bytes);
    expect(decodeChunk(toBytes(`\n${toLine(PROGRESS)}`)).at(-1)).toEqual(PROGRESS);
  });
  fc.assert(property, { seed: 1 });
});
