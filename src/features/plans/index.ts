export { BuildingPlansLink } from './components/BuildingPlansLink';
export { PlanFormScreen } from './screens/PlanFormScreen';
export { PlansScreen } from './screens/PlansScreen';
