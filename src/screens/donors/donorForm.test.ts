import {donorFormSchema, getInitialValues, getRejectedDetails} from './donorForm';

test.each(['+91 98765 43210', '098765-43210', '\u202A+91 98765 43210\u202C', '९८७६५४३२१०', '૯૮૭૬૫ ૪૩૨૧૦'])(
  'the pasted mobile %j is read as 9876543210',
  mobile => {
    expect(donorFormSchema.parse({name: 'Anjali', mobile}).mobile).toBe('9876543210');
  },
);

test.each([
  ['+91 98765', {name: '', mobile: '98765'}],
  ['Anjali', {name: 'Anjali', mobile: ''}],
])('getInitialValues puts the search text %j in its field', (searchText, expected) => {
  expect(getInitialValues(undefined, searchText)).toMatchObject(expected);
});

test("getRejectedDetails adds a merged donor's address and notes to those of the existing donor", () => {
  const donor = {id: 'existing', name: 'Suresh Patil', address: 'Kasba Peth', notes: null};
  const change = {donorId: 'merged', name: 'Suresh', address: 'Flat 4', notes: 'Evenings'};

  expect(getRejectedDetails(change, donor)).toMatchObject({
    name: 'Suresh Patil',
    address: 'Kasba Peth / Flat 4',
    notes: 'Evenings',
  });
});
