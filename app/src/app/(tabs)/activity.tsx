import { customerScreen } from '../../bundles';

export default customerScreen('ActivityScreen');
