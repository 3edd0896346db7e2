import StatementsScreen from './StatementsScreen';
import StatementViewerScreen from './StatementViewerScreen';

export const routes = [
  { name: 'Statements', component: StatementsScreen },
  { name: 'StatementViewer', component: StatementViewerScreen },
];
