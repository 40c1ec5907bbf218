export { ConsoleRoute as default } from '../../../bundles';
