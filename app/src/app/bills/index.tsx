import { customerScreen } from '../../bundles';

export default customerScreen('BillsScreen');
