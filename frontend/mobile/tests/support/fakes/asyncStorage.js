import { phone } from '../phone';

export const createAsyncStorage = () => ({
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, phone.settings.get(key) ?? null])),
  async setMany(entries) {
    await phone.storageBusy;
    if (phone.storageFull) throw new Error('database or disk is full');
    for (const [key, value] of Object.entries(entries))
      phone.settings.set(key, value);
  },
});
