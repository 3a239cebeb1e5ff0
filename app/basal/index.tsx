export { BasalScreen as default } from '../../components/basal/BasalScreen';
