import { DeleteAccountScreen } from '../../components/account/DeleteAccountScreen';

export default DeleteAccountScreen;
