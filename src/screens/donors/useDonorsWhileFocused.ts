import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {type LocalDonor, useDonors} from '../../hooks/useDonors';

/** Keeps its last result while the screen is hidden, because every receipt of every collector changes a donor. */
export function useDonorsWhileFocused(): LocalDonor[] {
  const latestDonors = useDonors();
  const isFocused = useIsFocused();
  const [donors, setDonors] = useState(latestDonors);
  if (isFocused && donors !== latestDonors) {
    setDonors(latestDonors);
  }
  return isFocused ? latestDonors : donors;
}
