import { customerScreen } from '../../bundles';

export default customerScreen('AccountRoute');
