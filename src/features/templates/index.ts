export { TemplateFormScreen } from './screens/TemplateFormScreen';
export { TemplatesScreen } from './screens/TemplatesScreen';
