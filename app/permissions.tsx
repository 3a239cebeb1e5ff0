import { PermissionsScreen } from '../components/account/PermissionsScreen';

export default PermissionsScreen;
