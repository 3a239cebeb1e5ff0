import { createSerialQueue } from '../platform/serialQueue';
import type { BluetoothConnection, PlatformAdapters } from '../platform/types';
import {
  COMMAND_CHARACTERISTIC,
  createFrameDecoder,
  encodeCommand,
  EVENT_CHARACTERISTIC,
  type Command,
  type Frame,
} from './codec';

/** Frames over one connection. They are written whole, in call order, and never on a later one. */
export interface FrameChannel {
  /** A failed write ends the connection, so that the patch drops the partial frame. */
  send(command: Command): void;
  /** Resolves to the first frame that names the command's id, or null on timeout or disconnect. */
  request(command: Command, timeoutMs: number): Promise<Frame | null>;
  close(): Promise<void>;
}

/** `onFrame` gets every valid frame, before the `request` that waits for it resolves. */
export async function openFrameChannel(
  { clock, logger }: Pick<PlatformAdapters, 'clock' | 'logger'>,
  connection: BluetoothConnection,
  onFrame?: (frame: Frame) => void,
): Promise<FrameChannel> {
  const enqueueWrite = createSerialQueue();
  const decodeChunk = createFrameDecoder();
  const resolversById = new Map<string | undefined, (reply: Frame | null) => void>();
  let isWritable = true;

  void connection.closed.then(() => {
    isWritable = false;
    resolversById.forEach((resolve) => resolve(null));
  });

  await connection.subscribe(EVENT_CHARACTERISTIC, (chunk) => {
    for (const frame of decodeChunk(chunk)) {
      if (frame instanceof Error) {
        logger.logError('patch frame refused', frame);
      } else {
        onFrame?.(frame);
        resolversById.get(frame.id)?.(frame);
      }
    }
  });

  async function close(): Promise<void> {
    isWritable = false;
    await connection.disconnect().catch((error) => logger.logError('disconnect failed', error));
  }

  function send(command: Command): void {
    void enqueueWrite(async () => {
      try {
        for (const chunk of encodeCommand(command, connection.mtu)) {
          if (isWritable) await connection.write(COMMAND_CHARACTERISTIC, chunk);
        }
      } catch (error) {
        logger.logError(`writing patch command ${command.cmd} failed`, error);
        await close();
      }
    });
  }

  function request(command: Command, timeoutMs: number): Promise<Frame | null> {
    if (!isWritable) return Promise.resolve(null);
    return new Promise((resolve) => {
      const finish = (reply: Frame | null) => {
        cancelTimer();
        resolversById.delete(command.id);
        resolve(reply);
      };
      const cancelTimer = clock.startTimer(() => finish(null), timeoutMs);
      resolversById.set(command.id, finish);
      send(command);
    });
  }

  return { send, request, close };
}
