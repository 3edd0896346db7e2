import ClaimDetailScreen from './ClaimDetailScreen';
import ClaimsScreen from './ClaimsScreen';
import HomeChargingScreen from './HomeChargingScreen';
import NewClaimScreen from './NewClaimScreen';
import PhotoViewerScreen from './PhotoViewerScreen';

export const routes = [
  { name: 'Claims', component: ClaimsScreen, tabIcon: 'receipt' },
  { name: 'NewClaim', component: NewClaimScreen },
  { name: 'HomeCharging', component: HomeChargingScreen },
  { name: 'ClaimDetail', component: ClaimDetailScreen },
  // Dragging a zoomed photo to the right must not start the swipe back.
  { name: 'PhotoViewer', component: PhotoViewerScreen, options: { gestureEnabled: false } },
];
