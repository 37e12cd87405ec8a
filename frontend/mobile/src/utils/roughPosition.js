/** To about a kilometre: the server learns no more than it needs, and a drifting fix does not ask again. */
export const roughPosition = ({ lat, lng }) => ({
  lat: lat.toFixed(2),
  lng: lng.toFixed(2),
});
