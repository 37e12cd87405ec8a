// The preview's server is on loopback and forwards every call to the backend.
export const env = {
  apiUrl: window.location.origin,
  requireHttps: false,
  scriptedPush:
    new URLSearchParams(window.location.search).get('push') === 'scripted',
};
