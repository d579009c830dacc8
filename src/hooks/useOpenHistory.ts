import {useNavigation} from '@react-navigation/native';
import type {ReceiptFilter} from '../../domain/receiptFilter';

/** Returns a function that opens the receipts behind a figure. */
export function useOpenHistory(): (filter: ReceiptFilter) => void {
  const navigation = useNavigation();
  return filter => navigation.navigate('FilteredHistory', {filter});
}
