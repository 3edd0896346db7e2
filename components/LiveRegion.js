import { View } from 'react-native';

import useIosAnnouncement from '../hooks/useIosAnnouncement';

/**
 * A view that a screen reader speaks when it changes: TalkBack reads its children, and VoiceOver
 * reads `announcement`. Without `accessible`, view flattening would leave the native view empty.
 */
export default function LiveRegion({ announcement, ...viewProps }) {
  useIosAnnouncement(announcement);
  return <View accessible aria-live="polite" {...viewProps} />;
}
