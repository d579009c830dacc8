import {groupRows, parseDonorRows} from './planImport';
import {parseTable, readTable} from './readTable';

const CLEAN_FILE = 'Name,Mobile,Address\nAnjali Deshpande,9876543210,"12, Sadashiv Peth"\nसुरेश पाटील,9123456789,\n';
const EXPECTED_DONORS = [
  {name: 'Anjali Deshpande', mobile: '9876543210', address: '12, Sadashiv Peth', notes: null},
  {name: 'सुरेश पाटील', mobile: '9123456789', address: null, notes: null},
];

function planFile(text, {knownDonors = [], isMobileOptional = false} = {}) {
  const {rows, mapping} = parseTable(text);
  return groupRows(parseDonorRows(rows, {mapping, isMobileOptional}), knownDonors);
}

function replaceHeader(header) {
  return CLEAN_FILE.replace('Name,Mobile,Address', header);
}

test.each([
  ['no change', CLEAN_FILE],
  ['a BOM and CRLF', `\uFEFF${replaceHeader('"Name",Mobile,Address').replaceAll('\n', '\r\n')}`],
  ['CR line ends', CLEAN_FILE.replaceAll('\n', '\r')],
  ['semicolons', 'sep=;\nName;Mobile;Address\nAnjali Deshpande;9876543210;12, Sadashiv Peth\nसुरेश पाटील;9123456789;'],
  ['tabs', 'Name\tMobile\tAddress\nAnjali Deshpande\t9876543210\t12, Sadashiv Peth\nसुरेश पाटील\t9123456789\t'],
  ['an unquoted comma in the last column', CLEAN_FILE.replaceAll('"', '')],
  ['title rows', `"Navjeevan Mandal, Pune",,\nDonor name list 2026,,\n\n${CLEAN_FILE}`],
  ['a contact number in a title row', `Treasurer,9000000001,\n${CLEAN_FILE}`],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n , ,\n')],
  ['uppercase headings', replaceHeader(' DONOR NAME ,MOBILE NO.,ADDRESS')],
  ['Hindi headings', replaceHeader('दानदाता का नाम,मोबाइल नंबर,पता')],
  ['Marathi headings', replaceHeader('संपूर्ण नाव,मो. नं.,पत्ता')],
  ['Gujarati headings', replaceHeader('નામ,ફોન,સરનામું')],
  ['unknown name and mobile headings', replaceHeader('Bhakt,Number,Address')],
  [
    'other columns',
    'Sr. No.,Collector name,Address,Contact,Name\n1,Rohan,"12, Sadashiv Peth",9876543210,Anjali Deshpande\n2,Rohan,,9123456789,सुरेश पाटील',
  ],
  [
    'a surname column',
    'Surname,First name,Phone,Address\nDeshpande,Anjali,9876543210,"12, Sadashiv Peth"\nपाटील,सुरेश,9123456789,',
  ],
  ...[
    '+91 98765 43210',
    '098765-43210',
    '919876543210',
    '९८७६५४३२१०',
    "'9876543210",
    '="9876543210"',
    '9876543210.0',
    '"9,87,65,43,210"',
  ].map(mobile => [`the mobile ${mobile}`, CLEAN_FILE.replace('9876543210', mobile)]),
])('a file with %s gives the donors of the clean file', (_description, text) => {
  expect(planFile(text)).toMatchObject({new: EXPECTED_DONORS.map(donor => ({donor})), unreadable: []});
});

test('a file with no header keeps its first row', () => {
  expect(planFile('1,Anjali Deshpande,9876543210').new).toMatchObject([
    {rowNumber: 1, donor: {name: 'Anjali Deshpande', mobile: '9876543210'}},
  ]);
});

test.each([
  ['Meera,9.87654E+09', 'mobileRounded'],
  ['Meera,987654321.0', 'mobileInvalid'],
  ['Meera,9000000001 / 9000000002', 'mobileInvalid'],
  ['Meera,N/A', 'mobileMissing'],
  [',9000000001', 'nameMissing'],
  [`${'a'.repeat(81)},9000000001`, 'nameTooLong'],
  [`Meera,9000000001,${'a'.repeat(201)}`, 'textTooLong'],
  ['???? ???,9000000001', 'textLost'],
  ['Meera,+91 98765 43210', 'repeated'],
])('the row %s is reported as %s with its spreadsheet row number', (row, problem) => {
  expect(planFile(`${CLEAN_FILE}\n${row}`).unreadable).toMatchObject([{rowNumber: 5, problem}]);
});

test('a row whose mobile is known counts as existing', () => {
  const plan = planFile(CLEAN_FILE, {knownDonors: [{name: 'Anjali', mobile: '9876543210', address: null}]});

  expect(plan).toMatchObject({existing: [{rowNumber: 2}], new: [{rowNumber: 3}]});
});

test('isMobileOptional adds a row that has no number', () => {
  expect(planFile('Name,Mobile\nMeera,', {isMobileOptional: true}).new).toMatchObject([
    {donor: {name: 'Meera', mobile: null}},
  ]);
});

test.each([
  ['UTF-16 text', Buffer.from(CLEAN_FILE, 'utf16le').toString(), {problem: 'notUtf8'}],
  ['Windows-1252 text', Buffer.from('Name\nRené', 'latin1').toString(), {problem: 'notUtf8'}],
  ['a workbook', 'PK\x03\x04\x14\0\x06\0', {problem: 'notUtf8'}],
  ['a header alone', 'Name,Mobile\n', {problem: 'empty'}],
  ['an open quote', 'Name,Mobile\n"Anjali,9876543210\nMeera,9123456789', {problem: 'unbalancedQuote', rowNumber: 2}],
  ['20,001 rows', `Name,Mobile\n${'Meera,9123456789\n'.repeat(20_001)}`, {problem: 'tooManyRows'}],
])('%s is refused with its cause', (_description, text, expected) => {
  expect(() => parseTable(text)).toThrow(expect.objectContaining(expected));
});

test('20,000 rows are accepted', () => {
  expect(parseTable(`Name,Mobile\n${'Meera,9123456789\n'.repeat(20_000)}`).rows).toHaveLength(20_000);
});

test('a file over 10 MB is refused without being read', async () => {
  await expect(readTable({}, {path: '/donors.csv', sizeBytes: 10 * 1024 * 1024 + 1})).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});
