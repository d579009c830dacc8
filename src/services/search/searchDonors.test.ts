import {surnames} from '../../../test/fixtures/surnames.json';
import {searchDonors} from './searchDonors';

function searchNames(names, searchText) {
  return searchDonors(
    names.map(name => ({name, mobile: null})),
    searchText,
  ).map(({name}) => name);
}

test.each(['98765', '+91 98765', '098765-4', '९८७६५', '91 98765 43210'])(
  '%j finds a donor by mobile number',
  searchText => {
    const donors = [
      {name: 'Anjali', mobile: '9876543210'},
      {name: 'Meera', mobile: '9198765432'},
    ];

    expect(searchDonors(donors, searchText)).toEqual([{name: 'Anjali', mobile: '9876543210'}]);
  },
);

test.each(['anj', 'DESH', ' desh  anj '])('%j matches the start of any word of a name', searchText => {
  expect(searchNames(['Anjali Deshpande', 'Ranjit Pardeshi'], searchText)).toEqual(['Anjali Deshpande']);
});

test('digits match a flat number in a name', () => {
  expect(searchNames(['Meera Shah, B-702', 'Lata Naik, B-107'], '702')).toEqual(['Meera Shah, B-702']);
});

test.each([
  ['patil', 'सुरेश पाटील'],
  ['patel', 'નીતા પટેલ'],
  ['पाटील', 'Anil Patil'],
  ['પટેલ', 'Kiran Patel'],
  ['पटेल', 'નીતા પટેલ'],
  ['dnyan', 'ज्ञानेश्वर'],
])('%s finds %s', (searchText, name) => {
  expect(searchNames([name, 'Meera Shah', 'मीरा शाह'], searchText)).toEqual([name]);
});

test('patil does not find Patel in another script', () => {
  expect(searchNames(['નીતા પટેલ'], 'patil')).toEqual([]);
});

test('an exact match ranks before a match in another script', () => {
  expect(searchNames(['सुरेश पाटील', 'Anil Patil'], 'patil')).toEqual(['Anil Patil', 'सुरेश पाटील']);
});

test('at least 45 of 50 common surnames are found across scripts in both directions', () => {
  const foundSurnames = Object.entries(surnames).filter(
    ([latinName, indicName]) =>
      searchNames([indicName], latinName).length === 1 && searchNames([latinName], indicName).length === 1,
  );

  expect(foundSurnames.length).toBeGreaterThanOrEqual(45);
});
