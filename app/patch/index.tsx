export { PatchScreen as default } from '../../components/patch/PatchScreen';
