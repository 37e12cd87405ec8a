import { phone } from '../phone';

export const ACCESSIBLE = {};

export const getGenericPassword = async ({ service }) =>
  phone.keychain.has(service) && { password: phone.keychain.get(service) };

export const setGenericPassword = async (_user, password, { service }) =>
  phone.keychain.set(service, password);

export const resetGenericPassword = async ({ service }) =>
  phone.keychain.delete(service);
