import KilometresScreen from './KilometresScreen';
import ReadingScreen from './ReadingScreen';

export const routes = [
  { name: 'Kilometres', component: KilometresScreen, tabIcon: 'speedometer' },
  { name: 'Reading', component: ReadingScreen },
];
