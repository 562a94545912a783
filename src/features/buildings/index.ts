export { BookEntryFormScreen } from './screens/BookEntryFormScreen';
export { BuildingDetailScreen } from './screens/BuildingDetailScreen';
export { BuildingFormScreen } from './screens/BuildingFormScreen';
export { BuildingsScreen } from './screens/BuildingsScreen';
export { EquipmentDetailScreen } from './screens/EquipmentDetailScreen';
export { MyTableScreen } from './screens/MyTableScreen';
