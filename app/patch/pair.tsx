export { PairPatchScreen as default } from '../../components/patch/PairPatchScreen';
