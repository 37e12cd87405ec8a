// A browser has no keychain. The preview is for loopback only.
export const readSecret = async name => localStorage.getItem(name);

export const writeSecret = async (name, value) =>
  localStorage.setItem(name, value);

export const eraseSecret = async name => localStorage.removeItem(name);
