import BudgetRequestScreen from './BudgetRequestScreen';
import BudgetsScreen from './BudgetsScreen';
import CategoryDetailScreen from './CategoryDetailScreen';

export const routes = [
  { name: 'Budgets', component: BudgetsScreen, tabIcon: 'pie-chart' },
  { name: 'CategoryDetail', component: CategoryDetailScreen },
  { name: 'BudgetRequest', component: BudgetRequestScreen },
];
