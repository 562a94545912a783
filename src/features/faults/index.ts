export { JobFaults } from './components/JobFaults';
export { FaultRows } from './components/FaultRows';
export { OpenFaultNote } from './components/OpenFaultNote';
export { FaultsScreen } from './screens/FaultsScreen';
export { findOpenFault } from './utils/faults';
