export { DoorRoute as default } from '../../../bundles';
