import { View } from 'react-native';

// Transitions run on the phone's UI thread, so here a view goes straight to its new style.
export default { View };
