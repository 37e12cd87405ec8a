import { phone } from '../phone';

export default {
  configure() {},
  addEventListener(onChange) {
    const listener = () => onChange({ isConnected: phone.connected });
    phone.networkListeners.add(listener);
    Promise.resolve().then(listener);
    return () => phone.networkListeners.delete(listener);
  },
};
