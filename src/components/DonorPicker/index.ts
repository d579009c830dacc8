export {DonorPicker} from './DonorPicker';
