export { TempBasalScreen as default } from '../../components/basal/TempBasalScreen';
