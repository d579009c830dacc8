import {getCollectionPath} from '../../domain/paths';
import type {Backend} from '../backend';
import type {FixtureMember} from '../fixtures';
import {getItem, selectItem} from './selectItem';

const FIRST_MOBILE = 9_000_010_000;
const MOBILE_STEP = 437;

// In each group the two lengths are coprime, so one index runs through every combination.
const NAME_GROUPS = [
  {
    givenNames: ['Vikram', 'Lata', 'Nikhil', 'Asha', 'Prakash', 'Kavita', 'Sameer'],
    surnames: ['Pawar', 'Naik', 'Gokhale', 'Sawant', 'Bhosale', 'Apte', 'Chavan', 'Ranade'],
  },
  {
    givenNames: ['सुरेश', 'माधुरी', 'ज्ञानेश्वर', 'वैशाली', 'श्रीकांत', 'प्रज्ञा', 'महेश'],
    surnames: ['पाटील', 'जोशी', 'देशमुख', 'कदम', 'गायकवाड', 'साळुंखे', 'कुलकर्णी', 'शर्मा'],
  },
  {
    givenNames: ['Meera', 'Rahul', 'Deepa', 'Arjun', 'Neha', 'Sanjay', 'Ritu'],
    surnames: ['Shah', 'Iyer', 'Agarwal', 'Nair', 'Gupta', 'Reddy', 'Singh', 'Fernandes'],
  },
  {
    givenNames: ['રમેશ', 'ભાવના', 'જિગ્નેશ', 'હર્ષા', 'કિરીટ', 'દક્ષા', 'પ્રવીણ'],
    surnames: ['પટેલ', 'શાહ', 'દેસાઈ', 'ત્રિવેદી', 'પરીખ', 'ઠક્કર', 'વ્યાસ', 'ભટ્ટ'],
  },
];
const BUILDINGS = ['Shivneri Apartments', 'Tulsi Niwas', 'Gokul Society', 'Sahyadri Heights', 'Anand Wada'];

export function buildDonorName(index: number): string {
  const {givenNames, surnames} = getItem(NAME_GROUPS, index);
  const indexInGroup = Math.floor(index / NAME_GROUPS.length);
  return `${getItem(givenNames, indexInGroup)} ${getItem(surnames, indexInGroup)}`;
}

/** Imports donors with names in three scripts, and returns their ids. */
export async function importSampleDonors(
  backend: Backend,
  {orgId, uid}: FixtureMember,
  donorCount: number,
): Promise<string[]> {
  const donors = Array.from({length: donorCount}, (_, index) => ({
    name: buildDonorName(index),
    mobile: String(FIRST_MOBILE + index * MOBILE_STEP),
    address: `Flat ${101 + index}, ${selectItem(BUILDINGS, `building ${index}`)}`,
  }));
  await backend.callFunction(uid, 'importDonors', {orgId, donors});
  const {docs} = await backend.firestore.collection(getCollectionPath(orgId, 'donors')).orderBy('mobile').get();
  return docs.map(({id}) => id);
}
