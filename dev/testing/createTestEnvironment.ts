import { FAKE_PASSWORD, FakeApi } from '../fakes/api/FakeApi';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeClock } from '../fakes/FakeClock';
import { createAppServices } from '../../lib/services/createAppServices';

/** Returns an in-memory server with two wearers and a guardian, and a way to start phones on it. */
export function createTestEnvironment() {
  const clock = new FakeClock();
  const server = new FakeApi(clock);
  const phones = [];

  async function startPhone(adapters = createFakeAdapters({ clock, http: server })) {
    const services = createAppServices(adapters);
    const phone = {
      ...services,
      getState: services.state.getState,
      getRecords: () => services.state.getState().wearer.records,
      async signIn({ email }, options = {}) {
        await services.account.signIn({ email, password: FAKE_PASSWORD, ...options });
        await clock.advance(0);
      },
      async restart() {
        await services.stop();
        return startPhone(adapters);
      },
    };
    phones.push(phone);
    await clock.advance(0);
    return phone;
  }

  return {
    clock,
    server,
    mia: server.addAccount('wearer', 'Mia'),
    theo: server.addAccount('wearer', 'Theo'),
    dana: server.addAccount('guardian', 'Dana'),
    startPhone,
    async startPhoneAs(account, options = {}) {
      const phone = await startPhone();
      await phone.signIn(account, options);
      return phone;
    },
    /** A socket that opened before a renewal learns of it on its reconnect, within a second. */
    async endLogins(account) {
      server.endLogins(account.id);
      await clock.advance(1000);
    },
    stopPhones: () => Promise.all(phones.map((phone) => phone.stop())),
  };
}
