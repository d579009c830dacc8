export {DonorPicker} from './DonorPicker';
export type {NewDonorFormHandle} from './NewDonorForm';
