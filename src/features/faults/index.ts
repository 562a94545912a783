export { FaultRows } from './components/FaultRows';
export { JobFaults } from './components/JobFaults';
export { OpenFaultNote } from './components/OpenFaultNote';
export { OpenFaultsLink } from './components/OpenFaultsLink';
export { FaultsScreen } from './screens/FaultsScreen';
export { findOpenFault } from './utils/faults';
