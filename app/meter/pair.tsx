export { MeterPairingScreen as default } from '../../components/meter/MeterPairingScreen';
